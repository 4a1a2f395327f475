import { computeTrainStatus } from '@rail/shared/rules/status';
import { isoWithOffsetOf } from '@rail/shared/rules/wall-clock';
import '@/i18n/setup';

const EIGHT_AM = '2027-01-06T08:00:00-05:00';
export const msAt = (minutes) => Date.parse(EIGHT_AM) + minutes * 60_000;
/** So many minutes after 08:00. */
export const at = (minutes) => isoWithOffsetOf(EIGHT_AM, msAt(minutes));

export const LIVE = { outdated: false, feed: 'Live' };

/** A stop time as the backend would describe it. `late` is in minutes, and null for no live data. */
export function stopTime({
  due = 10,
  late = 0,
  announcement = null,
  cancelled = false,
  ...rest
} = {}) {
  const off = cancelled || rest.skipped === true;
  const estimatedMs = late === null || off ? null : msAt(due + late);
  const departed = rest.passed === true;
  return {
    tripId: `train-${due}`,
    seq: 1,
    stationId: 'A',
    scheduledAt: at(due),
    estimatedAt: estimatedMs && at(due + late),
    ...computeTrainStatus({
      scheduledMs: msAt(due),
      estimatedMs,
      cancelled: off,
      departed,
      announcement,
    }),
    track: null,
    trackPredicted: false,
    previousTrack: null,
    skipped: false,
    ...rest,
  };
}

export function train(facts) {
  return stopTime({ tripNumber: '101', lineId: 'R', destination: 'Cedar', hints: [], ...facts });
}

export function boardOf(departures, rest) {
  return { departures, later: [], mayAlsoStop: [], updatedAt: at(0), feed: 'Live', ...rest };
}

export const sampleIndex = {
  stationName: (id) => ({ A: 'Alder', B: 'Birch' })[id],
  station: (id) => ({ id }),
  line: () => ({ name: 'River Line' }),
};
