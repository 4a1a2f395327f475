import { z } from 'zod';
import { operatorSettings } from './operator-settings';
import { serverSettings } from './server-settings';
import { ticketSettings, ticketSettingsMissing } from './ticket-settings';

const allSettings = z.object({
  ...serverSettings.shape,
  ...operatorSettings.shape,
  ...ticketSettings.shape,
});

export type Settings = z.infer<typeof allSettings>;

/** The injection token for `Settings`. */
export const SETTINGS = Symbol('settings');

/** The embedded database runs without fsync, and a shifted clock would misdate tickets. */
function productionProblems(settings: Settings): string[] {
  if (settings.NODE_ENV !== 'production') return [];
  const missing = ticketSettingsMissing(settings);
  if (!settings.DATABASE_URL) missing.unshift('DATABASE_URL');
  return [
    ...missing.map((name) => `${name}: required in production`),
    ...(settings.CLOCK_START ? ['CLOCK_START: refused in production'] : []),
  ];
}

/** Checks the environment. A blank variable counts as unset, and no value is ever echoed. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = allSettings.safeParse(Object.fromEntries(given));
  const problems = result.success
    ? productionProblems(result.data)
    : result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  if (result.success && problems.length === 0) return result.data;
  throw new Error(`These settings are missing or wrong:\n  ${problems.join('\n  ')}`);
}
