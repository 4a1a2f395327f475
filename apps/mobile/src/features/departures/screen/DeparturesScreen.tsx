import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStations } from '@/api/stations';
import { DemoLabel } from '@/components/rail/FreshnessLine';
import { useRefreshControls } from '@/components/rail/useRefreshControls';
import { Page } from '@/components/ui/Page';
import { MyTrainCard } from '@/features/myTrain';
import { StationsStorageNotice } from '@/features/stations';
import { useMyStations } from '@/storage/useMyStations';
import { useIsNarrow } from '@/theme/typography';
import { LiveBoardView } from '../components/LiveBoardView';
import { RequireStations } from '../components/RequireStations';
import { BoardShortcuts } from '../components/BoardShortcuts';
import { StationPairChips } from '../components/StationPairChips';
import { StationPairChooser } from '../components/StationPairChooser';

const SHORT_SCREEN_HEIGHT = 640;

export function DeparturesScreen(): ReactElement {
  const { t } = useTranslation('departures');
  const { stationIndex } = useStations();
  const { fromId } = useMyStations();
  const { actions, refreshControl } = useRefreshControls({ raised: false });
  const short = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const small = useIsNarrow() || short;
  const chips = stationIndex !== undefined && <StationPairChips stationIndex={stationIndex} />;
  return (
    <Page
      dense
      title={t('title')}
      actions={<BoardShortcuts>{actions}</BoardShortcuts>}
      refreshControl={refreshControl}
    >
      <MyTrainCard />
      {stationIndex && <StationPairChooser stationIndex={stationIndex} />}
      {!small && chips}
      <StationsStorageNotice />
      {stationIndex?.operator.demo && !stationIndex.station(fromId) && <DemoLabel />}
      <RequireStations>
        {(stations) => <LiveBoardView {...stations} afterNextTrain={small && chips} />}
      </RequireStations>
    </Page>
  );
}
