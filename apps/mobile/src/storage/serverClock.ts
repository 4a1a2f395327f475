import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import {
  advanceClock,
  advanceClockToServer,
  estimateServerTime,
  REPLY_LAG_MS,
  syncClockToServer,
  type PhoneClocks,
  type ClockSyncState,
  type ServerTime,
} from '@/lib/clockSync';
import { persistence } from './persistence';

const STORAGE_KEY = 'server-clock';
const storedClock = z.object({ offsetMs: z.number(), atLeast: z.number() });

const phoneClocks = (): PhoneClocks => ({ wallMs: Date.now(), monotonicMs: performance.now() });

let syncState: ClockSyncState = { at: phoneClocks(), offsetMs: 0, atLeast: 0 };
/** The server has given its time, in this run or an earlier one. */
let synced = false;
let restored = false;
let inForeground = AppState.currentState === 'active';

function updateSyncState(): ClockSyncState {
  return (syncState = advanceClock(syncState, phoneClocks(), inForeground));
}

/** Resolves once what an earlier run knew has been read, or has proved unreadable. */
export const clockRestored: Promise<unknown> = persistence
  .getItem(STORAGE_KEY)
  .then((text) => {
    if (synced || text === null) return;
    syncState = { at: phoneClocks(), ...storedClock.parse(JSON.parse(text)) };
    synced = true;
  })
  .catch(Boolean)
  .then(() => (restored = true));

/** Writes down the time reached, so that no later run can be set to before it. */
export function saveServerTime(): void {
  // The next reply or the next trip to the background writes it again.
  if (synced)
    persistence
      .setItem(STORAGE_KEY, JSON.stringify(storedClock.parse(updateSyncState())))
      .catch(Boolean);
}

AppState.addEventListener('change', (state) => {
  // Either way the phone may have slept since the last look: this event can arrive late.
  inForeground = false;
  updateSyncState();
  inForeground = state === 'active';
  saveServerTime();
});

/**
 * Only a time that is `current` can move the clock back. Gives true when any other is far behind:
 * then either the reply is old or the phone's clock is ahead, and only a current time tells which.
 */
export function recordServerTime(serverMs: number, { current }: { current: boolean }): boolean {
  const firstEver = restored && !synced;
  syncState = (current || firstEver ? syncClockToServer : advanceClockToServer)(
    updateSyncState(),
    serverMs,
  );
  synced ||= current || firstEver;
  saveServerTime();
  return !current && serverNow() - serverMs > REPLY_LAG_MS;
}

export function serverTime(): ServerTime {
  return estimateServerTime(updateSyncState());
}

/** The server's likely time in milliseconds. */
export function serverNow(): number {
  return serverTime().likely;
}

/** The server's time, drawn again every `everyMs`. */
export function useServerNow(everyMs: number): number {
  const [, redraw] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => redraw((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return serverNow();
}
