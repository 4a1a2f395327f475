import type { Station } from '@rail/shared/calls/stations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Awaited } from '@/components/LoadFailure';
import { Vacancy, Waiting } from '@/components/Vacancy';
import { useMyStations } from '@/features/stations/hooks/useMyStations';
import { openPicker } from '@/features/stations/openPicker';
import { useRailway, type Railway } from '@/services/railway';
import { commuteOf } from '../model/commute';

export interface Route {
  railway: Railway;
  from: Station;
  to: Station | undefined;
}

/** Draws its children once the rider's stations are known, and otherwise says what is missing. */
export function CommuteGate({
  children,
}: {
  children: (route: Route) => ReactElement;
}): ReactElement {
  const { t } = useTranslation('departures');
  const { railway, error } = useRailway();
  const mine = useMyStations();
  if (!railway) return <Awaited error={error} failed={t('failed')} loading={t('loading')} />;
  if (!mine.loaded) return <Waiting label={t('loading')} />;

  const commute = commuteOf(mine, railway);
  if (commute.kind === 'chosen') return children({ railway, from: commute.from, to: commute.to });
  const gone = commute.kind === 'gone' ? commute.end : undefined;
  return (
    <Vacancy
      icon={gone ? 'help' : 'train'}
      tone={gone && 'warning'}
      title={t(gone ? 'gone.title' : 'ends.choose')}
      text={t(gone ? `gone.${gone}` : 'welcome')}
    >
      <Button icon="search" label={t('ends.find')} onPress={() => openPicker(gone ?? 'from')} />
    </Vacancy>
  );
}
