import type { Clock } from '../../common/clock';
import type { Log } from '../../common/log';
import type { Reading } from '../../domain/runs/reading';
import type { Run } from '../../domain/runs/run';
import type { LiveSource, PollContext, SourceNeeds } from '../live-source';
import { readBoard } from './boards';
import { boardsWanted, callsToKeep, endOf, EVERY_MS, runsInPlay } from './errands';
import { Heard } from './heard';
import { Ledger } from './ledger';
import { alertsOf } from './messages';
import { RailData } from './raildata';
import { Rounds, type Errand } from './rounds';
import { stationNamed } from './stations';
import { readStopList, type ListedTrain } from './stop-lists';
import { readVehicles } from './vehicles';

/** Secaucus's concourse board repeats those of its two levels. */
const CONCOURSE = 'SC';

interface Memory {
  heard: Heard;
  last: Rounds['last'];
}

/** Null without credentials, which leaves the timetable alone. */
export function njtLiveSource({ settings, database, clock, log }: SourceNeeds): LiveSource | null {
  const { NJT_RAILDATA_URL: url, NJT_USERNAME: username, NJT_PASSWORD: password } = settings;
  if (!username || !password) {
    const reason = 'Set NJT_USERNAME and NJT_PASSWORD for live trains.';
    log.write('warn', 'timetable_only', { reason });
    return null;
  }
  const account = `${username} at ${new URL(url).hostname}`;
  const ledger = new Ledger(account, database, clock, settings.DATABASE_URL !== undefined);
  return new RailDataSource(
    new RailData({ url, username, password }, ledger, clock),
    ledger,
    clock,
    log,
  );
}

/** Asks RailData on a schedule that the timetable sets, so riders' requests cost it nothing. */
class RailDataSource implements LiveSource {
  private heard = new Heard();
  private readonly rounds: Rounds;
  private padsNumbers = true;

  constructor(
    private readonly railData: RailData,
    private readonly ledger: Ledger,
    clock: Clock,
    private readonly log: Log,
  ) {
    this.rounds = new Rounds(clock);
  }

  /** Without it a new poller would drop tracks and cancellations until it had asked everything. */
  get memory(): Memory {
    return { heard: this.heard, last: this.rounds.last };
  }

  set memory({ heard, last }: Memory) {
    this.heard = Object.assign(new Heard(), heard);
    this.rounds.last = last;
  }

  async read(poll: PollContext): Promise<Reading> {
    const { snapshot, now } = poll;
    const runs = runsInPlay(snapshot, now);
    const canSpare = this.ledger.callsLeft > callsToKeep(snapshot.timetable, now);
    this.heard.rejected = 0;
    const { done, failures } = await this.rounds.run([
      this.wholeRailway(poll),
      this.stopLists(poll, runs, canSpare),
      canSpare ? this.boards(poll, runs) : [],
    ]);
    const [failure] = failures;
    if (failure && done === 0) throw failure;
    if (this.heard.frozen) throw new Error('RailData has stopped moving its trains.');
    if (failure) {
      this.log.write('warn', 'raildata_failed', {
        count: failures.length,
        reason: failure.message,
      });
    }
    return this.heard.reading(snapshot.timetable, now);
  }

  private wholeRailway({ snapshot, now, signal }: PollContext): Errand[] {
    const { heard, railData } = this;
    const vehicles = async (): Promise<void> => {
      const { items, rejected } = await railData.call('getVehicleData', {}, signal);
      heard.takeSightings(readVehicles(items, now), now);
      heard.rejected += rejected;
    };
    const messages = async (): Promise<void> => {
      const { items } = await railData.call('getStationMSG', { station: '', line: '' }, signal);
      heard.alerts = alertsOf(snapshot.timetable, items, now);
    };
    const stationList = async (): Promise<void> => {
      const { items } = await railData.call('getStationList', {}, signal);
      if (items.length === 0) throw new Error("RailData's station list is empty.");
      heard.boards = items
        .map((item) => ({ code: item.STATION_2CHAR, stationId: stationNamed(item.STATIONNAME).id }))
        .filter(({ code }) => code !== CONCOURSE);
    };
    return [
      { key: 'vehicles', everyMs: EVERY_MS.vehicles, run: vehicles },
      { key: 'messages', everyMs: EVERY_MS.messages, run: messages },
      { key: 'stations', everyMs: EVERY_MS.stationList, run: stationList },
    ];
  }

  /** Every run is read from before it starts until once after it ends, as is any added train. */
  private stopLists(poll: PollContext, runs: Run[], canSpare: boolean): Errand[] {
    const { snapshot, now } = poll;
    const { heard } = this;
    const keyOf = (number: string): string => `train ${number}`;
    const changed = canSpare ? heard.changedTrains(now) : new Set<string>();
    const isOver = (run: Run): boolean => this.rounds.doneAt(keyOf(run.number)) > endOf(run);
    // A train can be heard of outside its plan: it is early, very late or not in the timetable.
    const strays = [
      ...heard.sightings.keys(),
      ...(canSpare ? heard.unplanned(snapshot.timetable, now) : []),
    ];
    const numbers = new Set([...strays, ...changed]);
    for (const run of runs) if (isOver(run)) numbers.delete(run.number);
    for (const run of runs) if (!isOver(run)) numbers.add(run.number);
    return [...numbers].map((number) => ({
      key: keyOf(number),
      everyMs: changed.has(number) ? EVERY_MS.changedStopList : EVERY_MS.stopList,
      run: async (): Promise<void> => {
        const list = await this.stopList(number, poll);
        if (!list) return;
        heard.lists.set(number, { ...list, delayMs: heard.sightings.get(number)?.delayMs });
        heard.at = now;
      },
    }));
  }

  /** The timetable's `0067` is `67` in the vehicle list, and which this method takes is not known. */
  private async stopList(
    number: string,
    { now, signal }: PollContext,
  ): Promise<ListedTrain | undefined> {
    const padded = number.padStart(4, '0');
    for (const train of new Set(this.padsNumbers ? [padded, number] : [number, padded])) {
      const list = readStopList(
        await this.railData.call('getTrainStopList', { train }, signal),
        now,
      );
      if (list && padded !== number) this.padsNumbers = train === padded;
      if (list) return list;
    }
    return undefined;
  }

  private boards({ now, signal }: PollContext, runs: Run[]): Errand[] {
    const { heard } = this;
    const wanted = boardsWanted(runs, now);
    return heard.boards
      .filter(({ stationId }) => wanted.has(stationId))
      .map((board) => ({
        key: `board ${board.code}`,
        everyMs: wanted.get(board.stationId)!,
        run: async (): Promise<void> => {
          const fields = { station: board.code, line: '' };
          const { ITEMS } = await this.railData.call('getTrainSchedule19Rec', fields, signal);
          const before = heard.postings.get(board.code) ?? [];
          heard.postings.set(board.code, readBoard(board, ITEMS?.items ?? [], before, now));
          heard.rejected += ITEMS?.rejected ?? 0;
          heard.at = now;
        },
      }));
  }
}
