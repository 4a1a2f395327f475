import type { Departure, StationCall } from '@rail/shared/calls/departures';
import { clockText } from '@rail/shared/rules/wall-clock';
import i18next from 'i18next';
import type { Railway } from '@/services/railway';
import { canBeTaken } from './board';
import { plainLabel, sentence, statusLabel, trackLabel, type Label } from './labels';
import { expectedAt } from './standing';

const t = i18next.getFixedT(null, 'departures');

/** A train on a board, and what is needed to put it into words. */
export interface BoardTrain {
  train: Departure;
  railway: Railway;
  toId?: string;
  /** Its day, when that is not today. */
  day?: string;
  /** It is a line of the timetable, which says nothing of how the train is running. */
  planned?: boolean;
}

export interface TrainWords {
  status: Label | null;
  track: Label | null;
  /** Whatever else the rider must know before boarding. */
  notes: Label[];
  arrival: string | undefined;
  /** All of it, as one sentence for a screen reader. */
  spoken: string;
}

/** The expected time, when a station clock would show it as another minute than the planned one. */
export function movedTime(call: StationCall): string | undefined {
  const expected = clockText(expectedAt(call));
  return expected === clockText(call.scheduledAt) ? undefined : expected;
}

export function arrivalSkippedLabel(station: string): Label {
  return plainLabel(t('row.arrivalSkipped', { station }), 'danger');
}

export function hintLabel(
  { kind, stationId }: Departure['hints'][number],
  railway: Railway,
): Label {
  return plainLabel(t(`row.${kind}`, { station: railway.stationName(stationId) }), 'hint');
}

function notesOf({ train, railway, toId }: BoardTrain): Label[] {
  const runs = train.status !== 'Cancelled';
  return [
    runs && train.arrivalSkipped && toId ? arrivalSkippedLabel(railway.stationName(toId)) : null,
    train.extra ? plainLabel(t('row.extra'), 'neutral') : null,
    ...(canBeTaken(train) ? train.hints : []).map((hint) => hintLabel(hint, railway)),
  ].filter((label) => label !== null);
}

export function trainWords(facts: BoardTrain): TrainWords {
  const { train, railway, toId, day, planned } = facts;
  const [status, track] = planned ? [null, null] : [statusLabel(train), trackLabel(train)];
  const notes = planned ? [] : notesOf(facts);
  const moved = movedTime(train);
  const arrives = toId && train.arrivesAt && canBeTaken(train) && clockText(train.arrivesAt);
  return {
    status,
    track,
    notes,
    arrival: arrives ? t('row.arrives', { time: arrives }) : undefined,
    spoken: sentence(
      day,
      t('row.spoken', { time: clockText(train.scheduledAt), destination: train.destination }),
      moved && t('row.expected', { time: moved }),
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
export function callKey({ tripId, seq }: StationCall): string {
  return `${tripId} ${seq}`;
}
