import { z } from 'zod';
import { operatorSettings } from './operator-settings';
import { serverSettings } from './server-settings';
import { ticketSettings } from './ticket-settings';

const allSettings = z.object({
  ...serverSettings.shape,
  ...operatorSettings.shape,
  ...ticketSettings.shape,
});

export type Settings = z.infer<typeof allSettings>;

/** The injection token for `Settings`. */
export const SETTINGS = Symbol('settings');

/** Checks the environment. A blank variable counts as unset, and no value is ever echoed. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = allSettings.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`These settings are missing or wrong:\n  ${problems.join('\n  ')}`);
}
