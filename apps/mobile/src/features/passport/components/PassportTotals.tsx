import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { BadgeRow, LineBadge } from '@/components/rail/Badges';
import type { StationIndex } from '@/api/stations';
import { visitedStationsAndLines, type PassportRide } from '../model/rides';

export function PassportTotals({
  rides,
  stationIndex,
}: {
  rides: PassportRide[];
  stationIndex: StationIndex;
}): ReactElement {
  const { t } = useTranslation('passport');
  const { stationIds, lineIds } = visitedStationsAndLines(rides);
  return (
    <Card>
      <Text preset="title" tabular>
        {t('count.rides', { count: rides.length })}
      </Text>
      <Text preset="captionStrong" secondary>
        {t('count.stations', { count: stationIds.length })}
      </Text>
      <BadgeRow>
        {stationIds.map((id) => (
          <Pill key={id} tone="accent" label={stationIndex.stationName(id)} />
        ))}
      </BadgeRow>
      {lineIds.length > 0 && (
        <>
          <Text preset="captionStrong" secondary>
            {t('count.lines', { count: lineIds.length })}
          </Text>
          <BadgeRow>
            {lineIds.map((id) => (
              <LineBadge key={id} line={stationIndex.line(id)} />
            ))}
          </BadgeRow>
        </>
      )}
    </Card>
  );
}
