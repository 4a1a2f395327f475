import type { Departure, StopTimeReply } from '@rail/shared/schemas/departures';
import { formatTime } from '@/lib/times';
import i18next from 'i18next';
import type { StationIndex } from '@/api/stations';
import { plainBadgeLabel, type BadgeLabel } from '@/lib/labels';
import { expectedAt } from '@/lib/staleness';

const t = i18next.getFixedT(null, 'departures');

/** The expected time, when a station clock would show it as another minute than the planned one. */
export function expectedTimeIfChanged(stopTime: StopTimeReply): string | undefined {
  const expected = formatTime(expectedAt(stopTime));
  return expected === formatTime(stopTime.scheduledAt) ? undefined : expected;
}

export function arrivalSkippedLabel(station: string): BadgeLabel {
  return plainBadgeLabel(t('row.arrivalSkipped', { station }), 'danger');
}

export function hintLabel(
  { kind, stationId }: Departure['hints'][number],
  stationIndex: StationIndex,
): BadgeLabel {
  return plainBadgeLabel(
    t(`row.${kind}`, { station: stationIndex.stationName(stationId) }),
    'hint',
  );
}

/** Some feeds give their trains no numbers. */
export function trainName({ tripNumber }: Pick<Departure, 'tripNumber'>): string | undefined {
  return tripNumber ? t('row.train', { number: tripNumber }) : undefined;
}

/** With the trip, `seq` tells two visits to one station apart. */
export function stopTimeKey({ tripId, seq }: StopTimeReply): string {
  return `${tripId} ${seq}`;
}

export function isBoardable({ status, arrivalSkipped }: Departure): boolean {
  return status !== 'Cancelled' && status !== 'Departed' && !arrivalSkipped;
}
