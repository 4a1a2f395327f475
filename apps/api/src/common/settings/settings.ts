import { z } from 'zod';
import { operatorSettingsSchema } from './operator-settings';
import { serverSettingsSchema } from './server-settings';
import { ticketSettingsSchema, ticketSettingsMissing } from './ticket-settings';

const allSettings = z.object({
  ...serverSettingsSchema.shape,
  ...operatorSettingsSchema.shape,
  ...ticketSettingsSchema.shape,
});

export type Settings = z.infer<typeof allSettings>;

/** The injection token for `Settings`. */
export const SETTINGS = Symbol('settings');

type Environment = Record<string, string | undefined>;

/** The embedded database runs without fsync, and a shifted clock would misdate tickets. */
function productionProblems(given: Environment): string[] {
  if (given.NODE_ENV !== 'production') return [];
  const needed = [...(given.OPERATOR === 'gtfs' ? ['GTFS_SOURCE'] : []), 'DATABASE_URL'];
  const missing = [...needed.filter((name) => !given[name]), ...ticketSettingsMissing(given)];
  return [
    ...missing.map((name) => `${name}: required in production`),
    ...(given.CLOCK_START ? ['CLOCK_START: refused in production'] : []),
  ];
}

/** Checks the environment. A blank variable counts as unset, and no value is ever echoed. */
export function readSettings(env: Environment): Settings {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = allSettings.safeParse(given);
  const problems = [
    ...(error?.issues ?? []).map(({ path, message }) => `${path.join('.')}: ${message}`),
    ...productionProblems(given),
  ];
  if (data && problems.length === 0) return data;
  throw new Error(`These settings are missing or wrong:\n  ${problems.join('\n  ')}`);
}
