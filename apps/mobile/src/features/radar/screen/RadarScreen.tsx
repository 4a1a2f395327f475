import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Page } from '@/components/ui/Page';
import { useRefreshControls } from '@/components/rail/useRefreshControls';
import { openTrip } from '@/lib/navigation';
import { PaywallGate } from '@/features/paywall';
import { useScreenReader } from '@/platform/screenReader';
import { RadarView } from '../components/RadarView';
import { useRadar } from '../hooks/useRadar';

const open = (tripId: string): void => openTrip({ tripId });

function Radar(): ReactElement {
  const { t } = useTranslation('maps');
  const { radar, error } = useRadar();
  const listFirst = useScreenReader();
  return (
    // A pull to refresh would take the map's downward drags.
    <Page title={t('radar.title')} actions={useRefreshControls().actions}>
      {radar ? (
        <RadarView radar={radar} listFirst={listFirst} onOpen={open} />
      ) : (
        <QueryFallback error={error} failed={t('radar.failed')} loading={t('radar.loading')} />
      )}
    </Page>
  );
}

export function RadarScreen(): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <PaywallGate feature="radar" title={t('radar.title')}>
      <Radar />
    </PaywallGate>
  );
}
