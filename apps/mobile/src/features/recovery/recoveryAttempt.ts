import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { zustandStorage } from '@/storage/persistence';

/** The address is not here: the server keeps a keyed hash of it, and the phone nothing. */
const storedAttempt = z.object({
  receiptNumber: z.string(),
  /** The server's id for a recovery that waits for its code. */
  id: z.string().nullable(),
});
type RecoveryAttempt = z.infer<typeof storedAttempt>;

export const NO_ATTEMPT: RecoveryAttempt = { receiptNumber: '', id: null };

/** The recovery in progress. It is on disk, since the app may be closed during a trip to the mail. */
export const useRecoveryAttempt = create<RecoveryAttempt & { loaded: boolean }>()(
  persist(() => ({ ...NO_ATTEMPT, loaded: false as boolean }), {
    name: 'recovery-attempt',
    version: 1,
    storage: zustandStorage(),
    partialize: ({ receiptNumber, id }) => ({ receiptNumber, id }),
    merge: (stored, empty) => ({ ...empty, ...storedAttempt.safeParse(stored).data }),
    onRehydrateStorage: () => (): void => void useRecoveryAttempt.setState({ loaded: true }),
  }),
);
