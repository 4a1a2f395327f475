import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { StorageNotice } from '@/features/stations/components/StorageNotice';
import { swapEnds, useMyStations } from '@/features/stations/hooks/useMyStations';
import { openPicker } from '@/features/stations/openPicker';
import { useRailway } from '@/services/railway';
import { CommuteGate } from '../components/CommuteGate';
import { EndsCard } from '../components/EndsCard';
import { DemoNote } from '../components/FreshnessLine';
import { LiveBoard } from '../components/LiveBoard';
import { useRefresh } from '../hooks/useRefresh';

export function DeparturesScreen(): ReactElement {
  const { t } = useTranslation('departures');
  const { railway } = useRailway();
  const { fromId, toId } = useMyStations();
  const names = { from: railway?.station(fromId)?.name, to: railway?.station(toId)?.name };
  return (
    <Page title={t('title')} {...useRefresh()}>
      {railway && <EndsCard names={names} onPick={openPicker} onSwap={swapEnds} />}
      <StorageNotice />
      {railway?.operator.demo && !names.from && <DemoNote />}
      <CommuteGate>{(route) => <LiveBoard {...route} />}</CommuteGate>
    </Page>
  );
}
