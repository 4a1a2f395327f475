import type { ConnectionChange, Connection } from '@rail/shared/schemas/connections';
import i18next from 'i18next';
import type { StationIndex } from '@/api/stations';
import { plainBadgeLabel, trackLabel, type BadgeLabel } from '@/lib/labels';
import { durationLabel, minutesBetween } from '@/lib/times';

const t = i18next.getFixedT(null, 'departures');

export function changeMarginLabel({
  status,
  spareMin,
  plannedSpareMin,
}: ConnectionChange): BadgeLabel {
  if (status === 'Missed') return plainBadgeLabel(t('change.missed'), 'danger');
  if (status === 'Tight') return plainBadgeLabel(t('change.tight'), 'warning');
  const text = t('change.spare', { duration: durationLabel(spareMin).text });
  return plainBadgeLabel(text, spareMin < plannedSpareMin ? 'warning' : 'accent');
}

/** The lines under a change's title. */
export function changeDetailLines(
  { legs, changes }: Connection,
  index: number,
  stationIndex: StationIndex,
): string[] {
  const { stationId, toStationId, timed, status, spareMin, plannedSpareMin, history } =
    changes[index]!;
  const [arrival, departure] = [legs[index]!.arrival, legs[index + 1]!].map(trackLabel);
  const waitMin = minutesBetween(legs[index]!.arrivesAt, legs[index + 1]!.departsAt);
  const unknown = t('change.unknownTrack');
  return [
    toStationId !== stationId &&
      t('change.walk', { station: stationIndex.stationName(toStationId) }),
    (arrival ?? departure) &&
      t('change.tracks', {
        arrival: arrival?.text ?? unknown,
        departure: departure?.text ?? unknown,
      }),
    status !== 'Missed' &&
      waitMin >= 0 &&
      t(timed ? 'change.timed' : 'change.wait', { duration: durationLabel(waitMin).text }),
    spareMin < plannedSpareMin && t('change.shortened', { count: plannedSpareMin - spareMin }),
    history && t('change.history', history),
  ].filter((line) => typeof line === 'string');
}
