import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { usePreferences } from './preferences';

const KEPT_CALLS = 100;

/** The fixed words of the API's paths. Any other part of a path is an id, and is not kept. */
const PATH_WORDS = new Set(
  `v1 health account activate alerts backup checkout code confirm departed departures explain
  finalize import insights pass pass-link recoveries resend shape shapes sign-in sign-out stations
  ticketing tickets timetable trains trips`.split(/\s+/),
);

/** All that is ever kept of a call: no header, query, body or id. */
export interface CallRecord {
  at: string;
  method: string;
  route: string;
  /** Null when no reply came. */
  status: number | null;
  ms: number;
}

export const useDiagnostics = create<{ calls: CallRecord[] }>()(
  persist(() => ({ calls: [] as CallRecord[] }), {
    name: 'diagnostics',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function noteCall(
  { method = 'get', url = '' }: { method?: string; url?: string },
  status: number | null,
  ms: number,
): void {
  if (!usePreferences.getState().diagnostics) return;
  const call: CallRecord = {
    at: new Date().toISOString(),
    method: method.toUpperCase(),
    route: url
      .replace(/\?.*/s, '')
      .replace(/[^/]+/g, (part) => (PATH_WORDS.has(part) ? part : '{id}')),
    status,
    ms: Math.round(ms),
  };
  useDiagnostics.setState(({ calls }) => ({ calls: [call, ...calls].slice(0, KEPT_CALLS) }));
}

/** Turning diagnostics off also erases them. */
export function switchDiagnostics(on: boolean): void {
  usePreferences.setState({ diagnostics: on });
  if (!on) useDiagnostics.setState({ calls: [] });
}
