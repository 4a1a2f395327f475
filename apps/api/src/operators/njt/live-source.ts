import type { Clock } from '../../common/clock';
import type { Log } from '../../common/log';
import type { FeedUpdate } from '../../domain/runs/feed-update';
import type { Run } from '../../domain/runs/run';
import type { LiveSource, PollContext, LiveSourceDeps } from '../live-source';
import { readBoard } from './boards';
import {
  boardPollIntervals,
  requestsToReserve,
  runEndTime,
  POLL_INTERVAL_MS,
  activeRuns,
} from './poll-plan';
import { RailDataState } from './raildata-state';
import { RailDataQuota } from './raildata-quota';
import { alertsFromMessages } from './messages';
import { RailDataClient } from './raildata';
import { PollScheduler, type PollTask } from './poll-scheduler';
import { stationFromName } from './stations';
import { readStopList, type TrainStopList } from './stop-lists';
import { readVehicles } from './vehicles';

/** Secaucus's concourse board repeats those of its two levels. */
const SECAUCUS_CONCOURSE_CODE = 'SC';

interface HandoverState {
  state: RailDataState;
  lastAttempts: PollScheduler['lastAttempts'];
}

/** Null without credentials, which leaves the timetable alone. */
export function njtLiveSource({
  settings,
  database,
  clock,
  log,
}: LiveSourceDeps): LiveSource | null {
  const { NJT_RAILDATA_URL: url, NJT_USERNAME: username, NJT_PASSWORD: password } = settings;
  if (!username || !password) {
    const reason = 'Set NJT_USERNAME and NJT_PASSWORD for live trains.';
    log.write('warn', 'timetable_only', { reason });
    return null;
  }
  const account = `${username} at ${new URL(url).hostname}`;
  const quota = new RailDataQuota(account, database, clock, settings.DATABASE_URL !== undefined);
  return new RailDataSource(
    new RailDataClient({ url, username, password }, quota, clock),
    quota,
    clock,
    log,
  );
}

/** Asks RailData on a schedule that the timetable sets, so riders' requests cost it nothing. */
class RailDataSource implements LiveSource {
  private state = new RailDataState();
  private readonly scheduler: PollScheduler;
  private padsNumbers = true;

  constructor(
    private readonly railData: RailDataClient,
    private readonly quota: RailDataQuota,
    clock: Clock,
    private readonly log: Log,
  ) {
    this.scheduler = new PollScheduler(clock);
  }

  /** Without it a new poller would drop tracks and cancellations until it had asked everything. */
  get memory(): HandoverState {
    return { state: this.state, lastAttempts: this.scheduler.lastAttempts };
  }

  set memory({ state, lastAttempts: last }: HandoverState) {
    this.state = Object.assign(new RailDataState(), state);
    this.scheduler.lastAttempts = last;
  }

  async read(poll: PollContext): Promise<FeedUpdate> {
    const { snapshot, now } = poll;
    const runs = activeRuns(snapshot, now);
    const hasSpareQuota = this.quota.requestsLeft > requestsToReserve(snapshot.timetable, now);
    this.state.rejected = 0;
    const { done, failures } = await this.scheduler.run([
      this.networkTasks(poll),
      this.stopListTasks(poll, runs, hasSpareQuota),
      hasSpareQuota ? this.boardTasks(poll, runs) : [],
    ]);
    const [failure] = failures;
    if (failure && done === 0) throw failure;
    if (this.state.frozen) throw new Error('RailData has stopped moving its trains.');
    if (failure) {
      this.log.write('warn', 'raildata_failed', {
        count: failures.length,
        reason: failure.message,
      });
    }
    return this.state.toFeedUpdate(snapshot.timetable, now);
  }

  private networkTasks({ snapshot, now, signal }: PollContext): PollTask[] {
    const { state, railData } = this;
    const vehicles = async (): Promise<void> => {
      const { items, rejected } = await railData.request('getVehicleData', {}, signal);
      state.setVehicleReports(readVehicles(items, now), now);
      state.rejected += rejected;
    };
    const messages = async (): Promise<void> => {
      const { items } = await railData.request('getStationMSG', { station: '', line: '' }, signal);
      state.alerts = alertsFromMessages(snapshot.timetable, items, now);
      state.alertsAt = now;
    };
    const stationList = async (): Promise<void> => {
      const { items } = await railData.request('getStationList', {}, signal);
      if (items.length === 0) throw new Error("RailData's station list is empty.");
      state.boards = items
        .map((item) => ({
          code: item.STATION_2CHAR,
          stationId: stationFromName(item.STATIONNAME).id,
        }))
        .filter(({ code }) => code !== SECAUCUS_CONCOURSE_CODE);
    };
    return [
      { key: 'vehicles', intervalMs: POLL_INTERVAL_MS.vehicles, run: vehicles },
      { key: 'messages', intervalMs: POLL_INTERVAL_MS.messages, run: messages },
      { key: 'stations', intervalMs: POLL_INTERVAL_MS.stationList, run: stationList },
    ];
  }

  /** Every run is read from before it starts until once after it ends, as is any added train. */
  private stopListTasks(poll: PollContext, runs: Run[], hasSpareQuota: boolean): PollTask[] {
    const { snapshot, now } = poll;
    const { state } = this;
    const keyOf = (number: string): string => `train ${number}`;
    const changed = hasSpareQuota ? state.changedTrains(now) : new Set<string>();
    const isOver = (run: Run): boolean =>
      this.scheduler.lastSuccessAt(keyOf(run.number)) > runEndTime(run);
    // A train can be reported outside its scheduled times: it is early, very late or not in the timetable.
    const unexpectedTrains = [
      ...state.vehicleReports.keys(),
      ...(hasSpareQuota ? state.unscheduledTrains(snapshot.timetable, now) : []),
    ];
    const numbers = new Set([...unexpectedTrains, ...changed]);
    for (const run of runs) if (isOver(run)) numbers.delete(run.number);
    for (const run of runs) if (!isOver(run)) numbers.add(run.number);
    return [...numbers].map((number) => ({
      key: keyOf(number),
      intervalMs: changed.has(number)
        ? POLL_INTERVAL_MS.changedStopList
        : POLL_INTERVAL_MS.stopList,
      run: async (): Promise<void> => {
        const list = await this.fetchStopList(number, poll);
        if (!list) return;
        state.stopLists.set(number, {
          ...list,
          delayMs: state.vehicleReports.get(number)?.delayMs,
        });
        state.at = now;
      },
    }));
  }

  /** The timetable's `0067` is `67` in the vehicle list, and which this method takes is not known. */
  private async fetchStopList(
    number: string,
    { now, signal }: PollContext,
  ): Promise<TrainStopList | undefined> {
    const padded = number.padStart(4, '0');
    for (const train of new Set(this.padsNumbers ? [padded, number] : [number, padded])) {
      const list = readStopList(
        await this.railData.request('getTrainStopList', { train }, signal),
        now,
      );
      if (list && padded !== number) this.padsNumbers = train === padded;
      if (list) return list;
    }
    return undefined;
  }

  private boardTasks({ now, signal }: PollContext, runs: Run[]): PollTask[] {
    const { state } = this;
    const wanted = boardPollIntervals(runs, now);
    return state.boards
      .filter(({ stationId }) => wanted.has(stationId))
      .map((board) => ({
        key: `board ${board.code}`,
        intervalMs: wanted.get(board.stationId)!,
        run: async (): Promise<void> => {
          const fields = { station: board.code, line: '' };
          const { ITEMS } = await this.railData.request('getTrainSchedule19Rec', fields, signal);
          const before = state.boardEntries.get(board.code) ?? [];
          state.boardEntries.set(board.code, readBoard(board, ITEMS?.items ?? [], before, now));
          state.rejected += ITEMS?.rejected ?? 0;
          state.at = now;
        },
      }));
  }
}
