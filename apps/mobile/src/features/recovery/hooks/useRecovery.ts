import { useMutation } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { isFeatureUnlocked, openPaywall } from '@/features/paywall';
import { errorText } from '@/api/errors';
import { useSession } from '@/storage/session';
import type { RecoveryAttempt } from '../recoveryAttempt';
import type { RecoveryStep } from '../model/steps';
import { abandonRecoveryAttempt, importPurchases, recoveryApi } from '../recoveryApi';

type RecoveryAction = 'lookUp' | 'findPurchases' | 'resume' | 'confirm' | 'resend';

interface RecoveryTask {
  action: RecoveryAction;
  run: () => Promise<RecoveryStep>;
}

export interface RecoveryModel {
  step: RecoveryStep;
  receiptNumber: string;
  /** The last thing asked of the server, and how it is going. */
  lastRequest: { action?: RecoveryAction; busy: boolean; failure?: string };
  lookUp: (receipt: { receiptNumber: string; email: string }) => void;
  findPurchases: () => void;
  confirm: (id: string, code: string) => void;
  resend: (id: string) => void;
  startOver: () => void;
}

/** `stored` is the attempt that the screen opened with. */
export function useRecovery(stored: RecoveryAttempt): RecoveryModel {
  const [receiptNumber, setReceiptNumber] = useState(stored.receiptNumber);
  const [step, setStep] = useState<RecoveryStep>(
    stored.id ? { kind: 'confirm', id: stored.id } : { kind: 'form' },
  );
  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: ({ run }: RecoveryTask) => run(),
  });
  const perform = useCallback(
    (task: RecoveryTask) => mutate(task, { onSuccess: (next) => setStep(next) }),
    [mutate],
  );

  // The recovery may have ended while the app was closed, with its reply unheard.
  useEffect(() => {
    if (stored.id) perform({ action: 'resume', run: () => recoveryApi.resume(stored) });
  }, [stored, perform]);

  // What a signed-out rider asked for is done on their return, if they did sign in.
  const deferred = useRef<RecoveryTask>(undefined);
  useFocusEffect(
    useCallback(() => {
      if (deferred.current && useSession.getState().token) perform(deferred.current);
      deferred.current = undefined;
    }, [perform]),
  );
  const onceSignedIn = (action: RecoveryAction, run: RecoveryTask['run']): void => {
    if (useSession.getState().token !== null) return perform({ action, run });
    deferred.current = { action, run };
    router.push('/sign-in');
  };

  return {
    step,
    receiptNumber,
    lastRequest: {
      action: variables?.action,
      busy: isPending,
      failure: error ? errorText(error) : undefined,
    },
    lookUp: (receipt) => {
      setReceiptNumber(receipt.receiptNumber);
      onceSignedIn('lookUp', () => recoveryApi.start(receipt));
    },
    findPurchases: () =>
      isFeatureUnlocked('purchaseRecovery')
        ? onceSignedIn('findPurchases', importPurchases)
        : openPaywall('purchaseRecovery'),
    confirm: (id, code) =>
      onceSignedIn('confirm', () => recoveryApi.confirm({ id, receiptNumber }, code)),
    resend: (id) => onceSignedIn('resend', () => recoveryApi.resend({ id, receiptNumber })),
    startOver: () => {
      reset();
      if (step.kind === 'confirm') abandonRecoveryAttempt();
      setStep({ kind: 'form' });
    },
  };
}
