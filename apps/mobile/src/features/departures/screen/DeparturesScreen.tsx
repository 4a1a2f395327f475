import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStations } from '@/api/stations';
import { DemoLabel } from '@/components/rail/FreshnessLine';
import { useRefresh } from '@/components/rail/useRefresh';
import { Page } from '@/components/ui/Page';
import { MyTrainCard } from '@/features/myTrain';
import { StationsStorageNotice } from '@/features/stations';
import { useMyStations } from '@/storage/useMyStations';
import { useIsNarrow } from '@/theme/typography';
import { LiveBoard } from '../components/LiveBoard';
import { RequireStations } from '../components/RequireStations';
import { Shortcuts } from '../components/Shortcuts';
import { TripChips } from '../components/TripChips';
import { TripChooser } from '../components/TripChooser';

const SHORT_SCREEN_HEIGHT = 640;

export function DeparturesScreen(): ReactElement {
  const { t } = useTranslation('departures');
  const { railway } = useStations();
  const { fromId } = useMyStations();
  const { actions, refreshControl } = useRefresh({ raised: false });
  const short = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const small = useIsNarrow() || short;
  const chips = railway !== undefined && <TripChips railway={railway} />;
  return (
    <Page
      dense
      title={t('title')}
      actions={<Shortcuts>{actions}</Shortcuts>}
      refreshControl={refreshControl}
    >
      <MyTrainCard />
      {railway && <TripChooser railway={railway} />}
      {!small && chips}
      <StationsStorageNotice />
      {railway?.operator.demo && !railway.station(fromId) && <DemoLabel />}
      <RequireStations>
        {(stations) => <LiveBoard {...stations} afterNextTrain={small && chips} />}
      </RequireStations>
    </Page>
  );
}
