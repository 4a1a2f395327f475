import type { Run } from '../runs/run';
import { trainKey } from '../timetable/run-id';
import type { Timetable } from '../timetable/timetable';
import { TrainHistory } from './train-history';
import { mergeRecords, toRunRecord, hasSameFacts, type RunRecord } from './run-record';

/** Twice the 20 that a track prediction reads, since some runs are cancelled or post no track. */
export const RUNS_IN_MEMORY = 40;

interface Train {
  /** Newest first. */
  records: RunRecord[];
  /** By the service date that each looks back from. */
  pasts: Map<string, TrainHistory>;
}

/** A database key can hold nothing else, and one refused row would hold up every other. */
const STORABLE_NUMBER = /^[^\p{Cc}\p{Cs}]{1,200}$/u;
const EMPTY_HISTORY = new TrainHistory([]);
/** Yesterday's, today's and tomorrow's runs can be on one board. Other dates come and go. */
const MAX_CACHED_DATES = 4;

/** The latest runs of every train, in memory. */
export class HistoryIndex {
  private readonly trains = new Map<string, Train>();
  /** The few trains seen at a stop that their timetable lacked: only they can have a MayAdd hint. */
  readonly trainsWithExtraStops = new Set<string>();

  /** Records what the feed shows of these runs, and returns the records that changed. */
  observe(runs: Iterable<Run>, seenAt: number, timetable: Timetable): RunRecord[] {
    return [...runs]
      .filter((run) => STORABLE_NUMBER.test(run.number))
      .flatMap((run) => this.merge(toRunRecord(run, seenAt, timetable)) ?? []);
  }

  /** Merges a record in. Returns the result, or null when it told nothing new. */
  merge(record: RunRecord): RunRecord | null {
    const train: Train = this.trains.get(record.train) ?? { records: [], pasts: new Map() };
    this.trains.set(record.train, train);
    if (record.stops.some(({ listed }) => !listed)) this.trainsWithExtraStops.add(record.train);
    const { records, pasts } = train;
    const at = records.findLastIndex((it) => it.serviceDate > record.serviceDate) + 1;
    const known = records[at]?.serviceDate === record.serviceDate ? records[at] : undefined;
    const merged = known ? mergeRecords(known, record) : record;
    records.splice(at, known ? 1 : 0, merged);
    records.splice(RUNS_IN_MEMORY);
    if (known && hasSameFacts(known, merged)) return null;
    for (const date of pasts.keys()) if (date > record.serviceDate) pasts.delete(date);
    return merged;
  }

  /** A train's runs before a service date. */
  historyBefore({ id, serviceDate }: Pick<Run, 'id' | 'serviceDate'>): TrainHistory {
    const train = this.trains.get(trainKey(id));
    if (!train) return EMPTY_HISTORY;
    let past = train.pasts.get(serviceDate);
    if (!past) {
      if (train.pasts.size >= MAX_CACHED_DATES) train.pasts.clear();
      past = new TrainHistory(train.records.filter((it) => it.serviceDate < serviceDate));
      train.pasts.set(serviceDate, past);
    }
    return past;
  }

  /** Each train's records, newest first. */
  recordsByTrain(): (readonly RunRecord[])[] {
    return [...this.trains.values()].map(({ records }) => records);
  }

  forgetBefore(serviceDate: string): void {
    for (const [key, { records }] of this.trains) {
      const kept = records.filter((it) => it.serviceDate >= serviceDate);
      if (kept.length === 0) this.trains.delete(key);
      else this.trains.set(key, { records: kept, pasts: new Map() });
    }
    for (const key of this.trainsWithExtraStops)
      if (!this.trains.has(key)) this.trainsWithExtraStops.delete(key);
  }
}
