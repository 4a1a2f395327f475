import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { zustandStorage } from './persistence';

/** A field that is absent or unreadable takes its default, and the others are kept. */
const storedPreferences = z.object({
  /** Minutes before arrival that a new reminder starts with. */
  reminderLeadMin: z.int().positive().catch(5),
  diagnostics: z.boolean().catch(false),
});
export type Preferences = z.infer<typeof storedPreferences>;

/** What the rider chose in Settings. `usePreferences.setState` saves a change. */
export const usePreferences = create<Preferences>()(
  persist(() => storedPreferences.parse({}), {
    name: 'preferences',
    version: 1,
    storage: zustandStorage(),
    merge: (stored, defaults) => storedPreferences.safeParse(stored).data ?? defaults,
  }),
);
