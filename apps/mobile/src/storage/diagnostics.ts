import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { usePreferences } from './preferences';
import { zustandStorage } from './persistence';

const MAX_REQUESTS = 100;

/** The fixed words of the API's paths. Any other part of a path is an id, and is not kept. */
const PATH_SEGMENTS = new Set(
  `v1 health account activate alerts backup checkout code confirm departed departures explain
  finalize import insights pass pass-link recoveries resend shape shapes sign-in sign-out stations
  ticketing tickets timetable trains trips`.split(/\s+/),
);

/** All that is ever kept of a call: no header, query, body or id. */
export interface RequestRecord {
  at: string;
  method: string;
  route: string;
  /** Null when no reply came. */
  status: number | null;
  ms: number;
}

export const useDiagnostics = create<{ calls: RequestRecord[] }>()(
  persist(() => ({ calls: [] as RequestRecord[] }), {
    name: 'diagnostics',
    version: 1,
    storage: zustandStorage(),
  }),
);

export function recordRequest(
  { method = 'get', url = '' }: { method?: string; url?: string },
  status: number | null,
  ms: number,
): void {
  if (!usePreferences.getState().diagnostics) return;
  const record: RequestRecord = {
    at: new Date().toISOString(),
    method: method.toUpperCase(),
    route: url
      .replace(/\?.*/s, '')
      .replace(/[^/]+/g, (part) => (PATH_SEGMENTS.has(part) ? part : '{id}')),
    status,
    ms: Math.round(ms),
  };
  useDiagnostics.setState(({ calls }) => ({ calls: [record, ...calls].slice(0, MAX_REQUESTS) }));
}

/** Turning diagnostics off also erases them. */
export function setDiagnosticsEnabled(on: boolean): void {
  usePreferences.setState({ diagnostics: on });
  if (!on) useDiagnostics.setState({ calls: [] });
}
