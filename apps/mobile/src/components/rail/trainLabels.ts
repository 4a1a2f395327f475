import type { Departure, StopTimeReply } from '@rail/shared/schemas/departures';
import { formatTime } from '@/lib/times';
import i18next from 'i18next';
import type { StationIndex } from '@/api/stations';
import { plainLabel, joinWithCommas, statusLabel, trackLabel, type BadgeLabel } from '@/lib/labels';
import { expectedAt } from '@/lib/staleness';

const t = i18next.getFixedT(null, 'departures');

/** A train on a board, and what is needed to put it into words. */
export interface BoardTrain {
  train: Departure;
  railway: StationIndex;
  toId?: string;
  /** Its day, when that is not today. */
  day?: string;
  /** It is a line of the timetable, which says nothing of how the train is running. */
  planned?: boolean;
}

export interface TrainLabels {
  status: BadgeLabel | null;
  track: BadgeLabel | null;
  /** Whatever else the rider must know before boarding. */
  notes: BadgeLabel[];
  arrival: string | undefined;
  /** All of it, as one sentence for a screen reader. */
  spoken: string;
}

/** The expected time, when a station clock would show it as another minute than the planned one. */
export function changedTime(stopTime: StopTimeReply): string | undefined {
  const expected = formatTime(expectedAt(stopTime));
  return expected === formatTime(stopTime.scheduledAt) ? undefined : expected;
}

export function arrivalSkippedLabel(station: string): BadgeLabel {
  return plainLabel(t('row.arrivalSkipped', { station }), 'danger');
}

export function hintLabel(
  { kind, stationId }: Departure['hints'][number],
  railway: StationIndex,
): BadgeLabel {
  return plainLabel(t(`row.${kind}`, { station: railway.stationName(stationId) }), 'hint');
}

function noteLabels({ train, railway, toId }: BoardTrain): BadgeLabel[] {
  const runs = train.status !== 'Cancelled';
  return [
    runs && train.arrivalSkipped && toId ? arrivalSkippedLabel(railway.stationName(toId)) : null,
    train.extra ? plainLabel(t('row.extra'), 'neutral') : null,
    ...(isBoardable(train) ? train.hints : []).map((hint) => hintLabel(hint, railway)),
  ].filter((label) => label !== null);
}

export function trainLabels(facts: BoardTrain): TrainLabels {
  const { train, railway, toId, day, planned } = facts;
  const [status, track] = planned ? [null, null] : [statusLabel(train), trackLabel(train)];
  const notes = planned ? [] : noteLabels(facts);
  const changed = changedTime(train);
  const arrives = toId && train.arrivesAt && isBoardable(train) && formatTime(train.arrivesAt);
  return {
    status,
    track,
    notes,
    arrival: arrives ? t('row.arrives', { time: arrives }) : undefined,
    spoken: joinWithCommas(
      day,
      t('row.spoken', { time: formatTime(train.scheduledAt), destination: train.destination }),
      changed && t('row.expected', { time: changed }),
      ...[status, track, ...notes].map((label) => label?.spoken),
      arrives && t('row.spokenArrives', { station: railway.stationName(toId), time: arrives }),
      railway.line(train.lineId)?.name,
      trainName(train),
    ),
  };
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
