import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import {
  carriedTo,
  timeOf,
  toldBy,
  type PhoneClocks,
  type Reckoning,
  type ServerTime,
} from './reckoning';

const ENTRY = 'server-clock';
const kept = z.object({ offsetMs: z.number(), atLeast: z.number() });

const phoneClocks = (): PhoneClocks => ({ wallMs: Date.now(), steadyMs: performance.now() });

let known: Reckoning = { at: phoneClocks(), offsetMs: 0, atLeast: 0 };
/** The server has given its time, in this run or an earlier one. */
let told = false;
let inFront = AppState.currentState === 'active';

function reckon(): Reckoning {
  return (known = carriedTo(known, phoneClocks(), inFront));
}

/** Resolves once what an earlier run knew has been read, or has proved unreadable. */
export const clockRestored: Promise<unknown> = AsyncStorage.getItem(ENTRY)
  .then((text) => {
    if (told || text === null) return;
    known = { at: phoneClocks(), ...kept.parse(JSON.parse(text)) };
    told = true;
  })
  .catch(Boolean);

/** Writes down the time reached, so that no later run can be set to before it. */
export function keepServerTime(): void {
  // The next reply or the next trip to the background writes it again.
  if (told) AsyncStorage.setItem(ENTRY, JSON.stringify(kept.parse(reckon()))).catch(Boolean);
}

AppState.addEventListener('change', (state) => {
  // Either way the phone may have slept since the last look: this event can arrive late.
  inFront = false;
  reckon();
  inFront = state === 'active';
  keepServerTime();
});

export function noteServerTime(serverMs: number): void {
  known = toldBy(reckon(), serverMs);
  told = true;
  keepServerTime();
}

export function serverTime(): ServerTime {
  return timeOf(reckon());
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
