import { useMutation } from '@tanstack/react-query';
import i18next from 'i18next';
import { useState } from 'react';
import { requireAccountId } from '@/api/account';
import { errorText } from '@/api/errors';
import {
  beginBackup,
  createBackup,
  deleteBackup,
  restoreBackup,
  findRecoveryCode,
} from '../backupApi';
import { BackupError } from '../backupFormat';
import { refreshBackup, useBackupStatus, useHasBackup, type BackupStatus } from './useBackupStatus';

type BackupStep =
  | { kind: 'overview'; restored?: number }
  | { kind: 'askCode' }
  | { kind: 'newCode' | 'showCode'; code: string };

const OVERVIEW: BackupStep = { kind: 'overview' };

export interface BackupModel {
  step: BackupStep;
  status: BackupStatus;
  /** While backup is off here: whether the account has a copy all the same. Undefined until known. */
  hasCopy: boolean | undefined;
  busy: boolean;
  failure: string | undefined;
  begin: () => void;
  create: (code: string) => void;
  restore: (code: string) => void;
  showCode: () => void;
  erase: () => Promise<void>;
  close: () => void;
}

export function backupErrorText(error: unknown): string {
  return error instanceof BackupError
    ? i18next.t(`backup:problems.${error.kind}`)
    : errorText(error);
}

export function useBackup(): BackupModel {
  const [step, setStep] = useState(OVERVIEW);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (work: (accountId: string) => Promise<BackupStep>) =>
      requireAccountId().then(work).finally(refreshBackup),
    onSuccess: (next) => setStep(next),
  });
  const close = (): void => {
    reset();
    setStep(OVERVIEW);
  };
  const status = useBackupStatus();
  // The first copy arrived after all, though the request seemed to fail.
  const createdLate = step.kind === 'newCode' && error !== null && status.kind === 'current';
  return {
    step: createdLate ? OVERVIEW : step,
    status,
    hasCopy: useHasBackup(status.kind === 'off'),
    busy: isPending,
    failure: error && !createdLate ? backupErrorText(error) : undefined,
    begin: () =>
      mutate(async (accountId) => {
        const next = await beginBackup(accountId);
        return next.kind === 'on' ? { kind: 'overview', restored: next.restored } : next;
      }),
    create: (code) => mutate((accountId) => createBackup(accountId, code).then(() => OVERVIEW)),
    restore: (code) =>
      mutate(async (accountId) => ({
        kind: 'overview',
        restored: await restoreBackup(accountId, code),
      })),
    showCode: () =>
      mutate(async (accountId) => {
        const code = await findRecoveryCode(accountId);
        if (!code) throw new BackupError('noCode');
        return { kind: 'showCode', code };
      }),
    erase: () => requireAccountId().then(deleteBackup).finally(refreshBackup).then(close),
    close,
  };
}
