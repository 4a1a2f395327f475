import { isLate } from '@rail/shared/rules/status';
import type { ConnectionLeg } from '@rail/shared/schemas/connections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StationIndex } from '@/api/stations';
import { BadgeRow, LineBadge } from '@/components/rail/Badges';
import { trainName } from '@/components/rail/trainLabels';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { joinWithCommas, trackLabel } from '@/lib/labels';
import { openTrip } from '@/lib/navigation';
import type { Staleness } from '@/lib/staleness';
import { formatTime, formatTimeAtStation } from '@/lib/times';
import { useLineColor } from '@/theme/contrast';
import { radii, space } from '@/theme/scales';
import { rowLabels } from '../model/rowLabels';
import { toLastKnownRow } from '../model/rows';
import { RowCaptions, LineWithBadge } from './RowParts';

interface LegCardProps {
  leg: ConnectionLeg;
  stationIndex: StationIndex;
  staleness: Staleness;
}

/** One train of a connection: where the rider gets on and off. A tap opens the train. */
export function LegCard({ leg, stationIndex, staleness }: LegCardProps): ReactElement {
  const { t } = useTranslation('departures');
  const row = toLastKnownRow(leg, staleness);
  const toId = leg.toStationId;
  const { status, track, notes, warnings, arrival, spoken } = rowLabels({
    row,
    stationIndex,
    toId,
  });
  const line = stationIndex.line(leg.lineId);
  const from = stationIndex.stationName(leg.fromStationId);
  const arrivalOnceLeft =
    leg.status === 'Departed' &&
    t('row.spokenArrives', {
      station: stationIndex.stationName(toId),
      time: formatTime(leg.arrivesAt),
    });
  return (
    <PressableScale
      spokenLabel={joinWithCommas(t('connection.from', { station: from }), spoken, arrivalOnceLeft)}
      onPress={() => openTrip(leg, toId)}
    >
      <Card flush style={styles.card}>
        <LineWithBadge label={status}>
          <LineBadge line={line} />
          <Icon name="chevron-forward" size={16} />
        </LineWithBadge>
        <View style={styles.ride}>
          <View style={[styles.rail, { backgroundColor: useLineColor(line?.color) }]} />
          <View style={styles.stops}>
            <LineWithBadge label={track}>
              <Text preset="bodyStrong" tabular>
                {formatTime(leg.departsAt)}
              </Text>
              <Text>{from}</Text>
            </LineWithBadge>
            <LineWithBadge label={null}>
              <RowCaptions
                struck={isLate(row) && formatTime(leg.scheduledAt)}
                facts={[
                  t('connection.towards', { destination: leg.destination }),
                  trainName(leg),
                  arrival?.duration,
                ]}
                notes={notes}
              />
            </LineWithBadge>
            <LineWithBadge label={trackLabel(leg.arrival)}>
              <Text preset="bodyStrong" tabular>
                {formatTimeAtStation(leg.arrivesAt, stationIndex.station(toId), leg.departsAt)}
              </Text>
              <Text>{stationIndex.stationName(toId)}</Text>
            </LineWithBadge>
          </View>
        </View>
        {warnings.length > 0 && <BadgeRow labels={warnings} />}
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg },
  ride: { flexDirection: 'row', gap: space.sm },
  rail: { width: 4, marginVertical: space.xs, borderRadius: radii.pill },
  stops: { flex: 1, gap: space.sm },
});
