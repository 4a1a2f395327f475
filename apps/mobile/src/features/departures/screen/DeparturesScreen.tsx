import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import { StationsStorageNotice } from '@/features/stations';
import { swapFromTo, useMyStations } from '@/storage/useMyStations';
import { openStationPicker } from '@/lib/navigation';
import { useStations } from '@/api/stations';
import { RequireStations } from '../components/RequireStations';
import { FromToCard } from '../components/FromToCard';
import { DemoLabel } from '@/components/rail/FreshnessLine';
import { LiveBoard } from '../components/LiveBoard';
import { useRefresh } from '@/components/rail/useRefresh';

export function DeparturesScreen(): ReactElement {
  const { t } = useTranslation('departures');
  const { railway } = useStations();
  const { fromId, toId } = useMyStations();
  const names = { from: railway?.station(fromId)?.name, to: railway?.station(toId)?.name };
  return (
    <Page title={t('title')} {...useRefresh()}>
      {railway && <FromToCard names={names} onPick={openStationPicker} onSwap={swapFromTo} />}
      <StationsStorageNotice />
      {railway?.operator.demo && !names.from && <DemoLabel />}
      <RequireStations>{(route) => <LiveBoard {...route} />}</RequireStations>
    </Page>
  );
}
