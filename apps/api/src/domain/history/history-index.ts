import type { Run } from '../runs/run';
import { trainKey } from '../timetable/run-id';
import type { Timetable } from '../timetable/timetable';
import { LineHistory } from './line-history';
import {
  emptyPackedRuns,
  RUNS_PER_TRAIN,
  unpackRuns,
  upsertPackedRun,
  type PackedRuns,
} from './packed-runs';
import { toPastRun } from './past-run';
import {
  areRunRecordsEquivalent,
  mergeRunRecords,
  toRunRecord,
  type RunRecord,
} from './run-record';
import { Scorecard } from './scorecard';
import { lookBackSpanBefore, TrainHistory } from './train-history';

type RunKey = Pick<Run, 'id' | 'serviceDate'>;

/** A train's last runs, with the number and line of the latest. */
export interface PackedTrain extends Pick<RunRecord, 'train' | 'number' | 'lineId'> {
  runs: PackedRuns;
}

interface IndexedTrain extends PackedTrain {
  /** In full, the runs that the feed may still report on. Newest first. */
  records: RunRecord[];
  /** By the service date that each looks back from. */
  histories: Map<string, TrainHistory>;
}

/** A database key can hold nothing else, and one refused row would hold up every other. */
const STORABLE_NUMBER = /^[^\p{Cc}\p{Cs}]{0,200}$/u;
export const NO_TRAIN_HISTORY = new TrainHistory(emptyPackedRuns(), '2000-01-01');
const NO_LINE_HISTORY = new LineHistory();
/** Yesterday's, today's and tomorrow's runs can be on one board. Other dates come and go. */
const MAX_CACHED_DATES = 4;

/** The latest runs of every train, in memory. */
export class HistoryIndex {
  scorecard = new Scorecard();
  private readonly byTrain = new Map<string, IndexedTrain>();
  private readonly byLine = new Map<string, LineHistory>();

  get trains(): Iterable<PackedTrain> {
    return this.byTrain.values();
  }

  /** Records what the feed shows of these runs, and returns the records that changed. */
  observe(runs: Iterable<Run>, seenAt: number, timetable: Timetable): RunRecord[] {
    return [...runs]
      .filter((run) => STORABLE_NUMBER.test(run.number))
      .flatMap((run) => this.merge(toRunRecord(run, seenAt, timetable)) ?? []);
  }

  /** Merges a record in. Returns the result, or null when it added nothing. */
  merge(record: RunRecord): RunRecord | null {
    const train =
      this.byTrain.get(record.train) ?? this.addTrain({ ...record, runs: emptyPackedRuns() });
    const { records, histories } = train;
    const at = records.findLastIndex((it) => it.serviceDate > record.serviceDate) + 1;
    const known = records[at]?.serviceDate === record.serviceDate ? records[at] : undefined;
    const merged = known ? mergeRunRecords(known, record) : record;
    records.splice(at, known ? 1 : 0, merged);
    records.splice(RUNS_PER_TRAIN);
    if (known && areRunRecordsEquivalent(known, merged)) return null;

    const { number, lineId } = merged;
    if (at === 0) Object.assign(train, { number, lineId });
    train.runs = upsertPackedRun(train.runs, toPastRun(merged));
    for (const date of histories.keys()) if (date > record.serviceDate) histories.delete(date);
    if (lineId !== null) {
      if (!this.byLine.has(lineId)) this.byLine.set(lineId, new LineHistory());
      this.byLine.get(lineId)!.add(merged);
    }
    return merged;
  }

  /** Replaces a train's runs with stored ones. Full records in memory stay, since they may be newer. */
  restore(stored: PackedTrain): void {
    const fullRecords = this.byTrain.get(stored.train)?.records ?? [];
    this.addTrain(stored);
    for (const record of fullRecords) this.merge(record);
  }

  /** Keeps only the packed form of runs before a date, and drops trains that have stopped running. */
  compactBefore(serviceDate: string): void {
    const span = lookBackSpanBefore(serviceDate);
    for (const [key, train] of this.byTrain) {
      train.records = train.records.filter((record) => record.serviceDate >= serviceDate);
      const hasRuns = train.records.length > 0 || !unpackRuns(train.runs, span).next().done;
      if (!hasRuns) this.byTrain.delete(key);
    }
  }

  recordOf({ id, serviceDate }: RunKey): RunRecord | undefined {
    return this.byTrain.get(trainKey(id))?.records.find((it) => it.serviceDate === serviceDate);
  }

  /** The earlier runs of a run's train. */
  historyBefore({ id, serviceDate }: RunKey): TrainHistory {
    const train = this.byTrain.get(trainKey(id));
    if (!train) return NO_TRAIN_HISTORY;
    let history = train.histories.get(serviceDate);
    if (!history) {
      if (train.histories.size >= MAX_CACHED_DATES) train.histories.clear();
      train.histories.set(serviceDate, (history = new TrainHistory(train.runs, serviceDate)));
    }
    return history;
  }

  lineHistory(lineId: string): LineHistory {
    return this.byLine.get(lineId) ?? NO_LINE_HISTORY;
  }

  private addTrain({ train, number, lineId, runs }: PackedTrain): IndexedTrain {
    const added = { train, number, lineId, runs, records: [], histories: new Map() };
    this.byTrain.set(train, added);
    return added;
  }
}
