import type { InsightsReply, StopChangeHint } from '@rail/shared/calls/history';
import { datesAround, dayIndex, groupBy } from '../runs/day-index';
import { quietRun } from '../runs/progress';
import type { Call, Run, Snapshot } from '../runs/run';
import { runOfTrain } from '../timetable/run-id';
import { hintsOn } from './hints';
import { insightsAt } from './insights';
import type { Logbook } from './logbook';
import type { LikelyCall, Outlook } from './outlook';
import { clash, occupationOf, predictFrom, type Occupation, type TrackPrediction } from './tracks';

const TRACK_ROWS_SHOWN = 10;

interface Posting extends Occupation {
  runId: string;
  track: string;
}

function remembered<T>(cache: Map<string, T>, key: string, make: () => T): T {
  if (!cache.has(key)) cache.set(key, make());
  return cache.get(key)!;
}

const stillToCall = (run: Run, call: Call): boolean =>
  !run.cancelled && !call.skipped && !call.passed;

/** Reads the logbook for one snapshot. Whatever takes a scan is worked out once. */
export class SnapshotOutlook implements Outlook {
  private postings?: Map<string, Posting[]>;
  private readonly additions = new Map<string, Map<string, LikelyCall[]>>();
  private readonly insights = new Map<string, InsightsReply>();

  constructor(
    readonly snapshot: Snapshot,
    private readonly logbook: Logbook,
  ) {}

  predictTrack(run: Run, call: Call): TrackPrediction | null {
    if (call.track !== null || !stillToCall(run, call)) return null;
    const prediction = predictFrom(this.logbook.pastOf(run).tracksAt(call.stationId));
    if (!prediction) return null;
    const needed = occupationOf(call, call.seq === run.calls[0]?.seq);
    const taken = this.postingsAt(call.stationId).some(
      (other) => other.track === prediction.track && other.runId !== run.id && clash(needed, other),
    );
    return taken ? null : prediction;
  }

  hintsFor(run: Run): StopChangeHint[] {
    return hintsOn(run, this.logbook.pastOf(run).patterns).map(({ hint }) => hint);
  }

  mayAlsoStop(stationId: string, from: number, until: number): LikelyCall[] {
    return datesAround(this.snapshot.timetable, from)
      .flatMap((date) => this.additionsOn(date).get(stationId) ?? [])
      .filter(({ around }) => around >= from && around <= until)
      .sort((a, b) => a.around - b.around);
  }

  tracksOf(run: Run): ReturnType<Outlook['tracksOf']> {
    const past = this.logbook.pastOf(run);
    const logs = [...new Set(run.calls.map(({ stationId }) => stationId))]
      .map((stationId) => ({ stationId, ...past.tracksAt(stationId) }))
      .filter(({ rows }) => rows.length > 0);
    return {
      trackHistory: logs.flatMap(({ rows }) => rows.slice(0, TRACK_ROWS_SHOWN)),
      trackSpreads: logs.map(({ rows, ...spread }) => ({ ...spread, runs: rows.length })),
    };
  }

  insightsAt(stationId: string): InsightsReply {
    return remembered(this.insights, stationId, () =>
      insightsAt(stationId, this.logbook.everyTrain()),
    );
  }

  /** By station. */
  private additionsOn(serviceDate: string): Map<string, LikelyCall[]> {
    const { timetable, liveRuns } = this.snapshot;
    return remembered(this.additions, serviceDate, () => {
      const day = dayIndex(timetable, serviceDate);
      const strays = [...this.logbook.strays].flatMap((train) =>
        day.runsWith('id', runOfTrain(serviceDate, train)),
      );
      const likely = strays.flatMap((planned) => {
        const additions = this.logbook
          .pastOf(planned)
          .patterns.filter(({ kind }) => kind === 'MayAdd');
        if (additions.length === 0) return [];
        const run = liveRuns.get(planned.id) ?? quietRun(planned);
        return hintsOn(run, additions).map((timed) => ({ runId: run.id, ...timed }));
      });
      return groupBy(likely, ({ hint }) => hint.stationId);
    });
  }

  private postingsAt(stationId: string): Posting[] {
    if (!this.postings) {
      this.postings = new Map();
      for (const run of this.snapshot.liveRuns.values()) {
        for (const [index, call] of run.calls.entries()) {
          if (call.track === null || !stillToCall(run, call)) continue;
          const posting = { runId: run.id, track: call.track, ...occupationOf(call, index === 0) };
          remembered(this.postings, call.stationId, () => []).push(posting);
        }
      }
    }
    return this.postings.get(stationId) ?? [];
  }
}
