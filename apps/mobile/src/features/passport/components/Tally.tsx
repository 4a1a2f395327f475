import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { Words } from '@/components/Words';
import { Badges, LineBadge } from '@/features/departures/components/Badges';
import type { Railway } from '@/services/railway';
import { visitedBy, type Ride } from '../model/rides';

export function Tally({ rides, railway }: { rides: Ride[]; railway: Railway }): ReactElement {
  const { t } = useTranslation('passport');
  const { stationIds, lineIds } = visitedBy(rides);
  return (
    <Panel>
      <Words preset="title" figures>
        {t('count.rides', { count: rides.length })}
      </Words>
      <Words preset="captionStrong" soft>
        {t('count.stations', { count: stationIds.length })}
      </Words>
      <Badges>
        {stationIds.map((id) => (
          <Pill key={id} tone="accent" label={railway.stationName(id)} />
        ))}
      </Badges>
      {lineIds.length > 0 && (
        <>
          <Words preset="captionStrong" soft>
            {t('count.lines', { count: lineIds.length })}
          </Words>
          <Badges>
            {lineIds.map((id) => (
              <LineBadge key={id} line={railway.line(id)} />
            ))}
          </Badges>
        </>
      )}
    </Panel>
  );
}
