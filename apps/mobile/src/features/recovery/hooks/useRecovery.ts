import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { isUnlocked, openPaywall } from '@/features/paywall/hooks/useUnlocked';
import { failureText } from '@/services/failure';
import { useWhileInView } from '@/services/inView';
import { useSession } from '@/services/session';
import { useAttempt } from '../attempt';
import type { RecoveryStep } from '../model/steps';
import { importPurchases, recoveryCalls } from '../recoveryCalls';

type Verb = 'lookUp' | 'findPurchases' | 'resume' | 'confirm' | 'resend';

interface Errand {
  verb: Verb;
  run: () => Promise<RecoveryStep>;
}

export interface RecoveryModel {
  step: RecoveryStep;
  receiptNumber: string;
  /** The last thing asked of the server, and how it is going. */
  last: { verb?: Verb; busy: boolean; failure?: string };
  lookUp: (receipt: { receiptNumber: string; email: string }) => void;
  findPurchases: () => void;
  confirm: (id: string, code: string) => void;
  resend: (id: string) => void;
  startOver: () => void;
}

/** Call it once the stored attempt has been read. */
export function useRecovery(): RecoveryModel {
  const receiptNumber = useAttempt((attempt) => attempt.receiptNumber);
  const [unfinished] = useState(() => useAttempt.getState().id);
  const [step, setStep] = useState<RecoveryStep>(
    unfinished ? { kind: 'confirm', id: unfinished } : { kind: 'form' },
  );
  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: ({ run }: Errand) => run(),
  });
  const perform = useCallback(
    (errand: Errand) => mutate(errand, { onSuccess: (next) => setStep(next) }),
    [mutate],
  );

  // The recovery may have ended while the app was closed, with its reply unheard.
  useEffect(() => {
    if (unfinished) perform({ verb: 'resume', run: () => recoveryCalls.resume(unfinished) });
  }, [unfinished, perform]);

  // What a signed-out rider asked for is done on their return, if they did sign in.
  const deferred = useRef<Errand>(undefined);
  useWhileInView(
    useCallback(() => {
      if (deferred.current && useSession.getState().token) perform(deferred.current);
      deferred.current = undefined;
    }, [perform]),
  );
  const onceSignedIn = (verb: Verb, run: Errand['run']): void => {
    if (useSession.getState().token !== null) return perform({ verb, run });
    deferred.current = { verb, run };
    router.push('/sign-in');
  };

  return {
    step,
    receiptNumber,
    last: {
      verb: variables?.verb,
      busy: isPending,
      failure: error ? failureText(error) : undefined,
    },
    lookUp: (receipt) => {
      useAttempt.setState({ receiptNumber: receipt.receiptNumber, id: null });
      onceSignedIn('lookUp', () => recoveryCalls.start(receipt));
    },
    findPurchases: () =>
      isUnlocked('purchaseRecovery')
        ? onceSignedIn('findPurchases', importPurchases)
        : openPaywall('purchaseRecovery'),
    confirm: (id, code) => onceSignedIn('confirm', () => recoveryCalls.confirm(id, code)),
    resend: (id) => onceSignedIn('resend', () => recoveryCalls.resend(id)),
    startOver: () => {
      reset();
      useAttempt.setState({ id: null });
      setStep({ kind: 'form' });
    },
  };
}
