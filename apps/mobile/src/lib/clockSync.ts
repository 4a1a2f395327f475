/** Both of the phone's clocks at one moment. */
export interface PhoneClocks {
  /** The clock that the rider can set. */
  wallMs: number;
  /** A timer that nobody can set. It restarts with the app, and may pause while the phone sleeps. */
  monotonicMs: number;
}

/** What is known of the server's time, as of the moment `at`. */
export interface ClockSyncState {
  at: PhoneClocks;
  /** The server's time less the phone's. */
  offsetMs: number;
  /** The last time that the server gave, plus what the monotonic timer has counted since. */
  atLeast: number;
}

export interface ServerTime {
  /** This time has certainly been reached. */
  atLeast: number;
  /** The time, unless the phone's clock was changed while the app could not watch it. */
  likely: number;
  /** The phone's clock has gone back, so time that the phone spent asleep is uncounted. */
  setBack: boolean;
}

/** A slow reply carries a time this much older than it seems. */
export const REPLY_LAG_MS = 30_000;

/** The two clocks differ by less than this unless one was set or paused. */
const DRIFT_MS = 1000;

/** `inForeground` says that the app was in front all along, so the monotonic timer never paused. */
export function advanceClock(
  state: ClockSyncState,
  at: PhoneClocks,
  inForeground: boolean,
): ClockSyncState {
  const countedMs = at.monotonicMs - state.at.monotonicMs;
  const jumpMs = at.wallMs - state.at.wallMs - countedMs;
  const wasSet = inForeground && Math.abs(jumpMs) > DRIFT_MS;
  return {
    at,
    offsetMs: state.offsetMs - (wasSet ? jumpMs : 0),
    atLeast: state.atLeast + countedMs,
  };
}

/** A slow reply never turns the time back; a server whose own clock was corrected does. */
export function syncClockToServer(state: ClockSyncState, serverMs: number): ClockSyncState {
  const lagMs = state.atLeast - serverMs;
  const atLeast = lagMs > 0 && lagMs < REPLY_LAG_MS ? state.atLeast : serverMs;
  return { at: state.at, offsetMs: atLeast - state.at.wallMs, atLeast };
}

/** For a time that may have waited in a cache: it has been reached, but may be long past. */
export function advanceClockToServer(state: ClockSyncState, serverMs: number): ClockSyncState {
  if (serverMs >= estimateServerTime(state).likely) return syncClockToServer(state, serverMs);
  return { ...state, atLeast: Math.max(state.atLeast, serverMs) };
}

export function estimateServerTime({ at, offsetMs, atLeast }: ClockSyncState): ServerTime {
  const byPhone = at.wallMs + offsetMs;
  return { atLeast, likely: Math.max(atLeast, byPhone), setBack: byPhone < atLeast - REPLY_LAG_MS };
}
