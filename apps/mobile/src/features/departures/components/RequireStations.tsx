import type { Station } from '@rail/shared/schemas/stations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { EmptyState, Spinner } from '@/components/ui/EmptyState';
import { useMyStations } from '@/storage/useMyStations';
import { openStationPicker } from '@/lib/navigation';
import { useStations, type StationIndex } from '@/api/stations';
import { resolveStationSelection } from '@/storage/stationSelection';

export interface SelectedStations {
  stationIndex: StationIndex;
  from: Station;
  to: Station | undefined;
}

/** Draws its children once the rider's stations are known, and otherwise says what is missing. */
export function RequireStations({
  children,
}: {
  children: (route: SelectedStations) => ReactElement;
}): ReactElement {
  const { t } = useTranslation('departures');
  const { stationIndex, error } = useStations();
  const myStations = useMyStations();
  if (!stationIndex)
    return <QueryFallback error={error} failed={t('failed')} loading={t('loading')} />;
  if (!myStations.loaded) return <Spinner label={t('loading')} />;

  const selection = resolveStationSelection(myStations, stationIndex);
  if (selection.kind === 'chosen')
    return children({ stationIndex, from: selection.from, to: selection.to });
  const gone = selection.kind === 'gone' ? selection.end : undefined;
  return (
    <EmptyState
      icon={gone ? 'help' : 'train'}
      tone={gone && 'warning'}
      title={t(gone ? 'gone.title' : 'ends.choose')}
      text={t(gone ? `gone.${gone}` : 'welcome')}
    >
      <Button
        icon="search"
        label={t('ends.find')}
        onPress={() => openStationPicker(gone ?? 'from')}
      />
    </EmptyState>
  );
}
