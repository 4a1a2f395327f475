/** Both of the phone's clocks at one moment. */
export interface PhoneClocks {
  /** The clock that the rider can set. */
  wallMs: number;
  /** A timer that nobody can set. It restarts with the app, and may pause while the phone sleeps. */
  steadyMs: number;
}

/** What is known of the server's time, as of the moment `at`. */
export interface Reckoning {
  at: PhoneClocks;
  /** The server's time less the phone's. */
  offsetMs: number;
  /** The last time that the server gave, plus what the steady timer has counted since. */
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
const REPLY_LAG_MS = 30_000;

/** The two clocks differ by less than this unless one was set or paused. */
const DRIFT_MS = 1000;

/** `watched` says that the app was in front all along, so the steady timer never paused. */
export function carriedTo(known: Reckoning, at: PhoneClocks, watched: boolean): Reckoning {
  const countedMs = at.steadyMs - known.at.steadyMs;
  const jumpMs = at.wallMs - known.at.wallMs - countedMs;
  const wasSet = watched && Math.abs(jumpMs) > DRIFT_MS;
  return {
    at,
    offsetMs: known.offsetMs - (wasSet ? jumpMs : 0),
    atLeast: known.atLeast + countedMs,
  };
}

/** A slow reply never turns the time back; a server whose own clock was corrected does. */
export function toldBy(known: Reckoning, serverMs: number): Reckoning {
  const lagMs = known.atLeast - serverMs;
  const atLeast = lagMs > 0 && lagMs < REPLY_LAG_MS ? known.atLeast : serverMs;
  return { at: known.at, offsetMs: atLeast - known.at.wallMs, atLeast };
}

export function timeOf({ at, offsetMs, atLeast }: Reckoning): ServerTime {
  const byPhone = at.wallMs + offsetMs;
  return { atLeast, likely: Math.max(atLeast, byPhone), setBack: byPhone < atLeast - REPLY_LAG_MS };
}
