import { useMutation } from '@tanstack/react-query';
import i18next from 'i18next';
import { useState } from 'react';
import { errorText } from '@/api/errors';
import {
  beginBackup,
  createBackup,
  deleteBackup,
  restoreBackup,
  storedRecoveryCode,
} from '../backupApi';
import { BackupError } from '../backupFormat';
import { refreshBackup, useBackupStatus, type BackupStatus } from './useBackupStatus';

type BackupStep =
  | { kind: 'overview'; restored?: number }
  | { kind: 'askCode' }
  | { kind: 'newCode' | 'showCode'; code: string };

const OVERVIEW: BackupStep = { kind: 'overview' };

export interface BackupModel {
  step: BackupStep;
  status: BackupStatus;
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
    mutationFn: (work: () => Promise<BackupStep>) => work(),
    onSuccess: (next) => {
      setStep(next);
      if (next.kind === 'overview') void refreshBackup();
    },
  });
  const close = (): void => {
    reset();
    setStep(OVERVIEW);
  };
  return {
    step,
    status: useBackupStatus(),
    busy: isPending,
    failure: error ? backupErrorText(error) : undefined,
    begin: () =>
      mutate(async () => {
        const next = await beginBackup();
        return next.kind === 'on' ? { kind: 'overview', restored: next.restored } : next;
      }),
    create: (code) => mutate(() => createBackup(code).then(() => OVERVIEW)),
    restore: (code) =>
      mutate(async () => ({ kind: 'overview', restored: await restoreBackup(code) })),
    showCode: () =>
      mutate(async () => {
        const code = await storedRecoveryCode();
        if (!code) throw new BackupError('noCode');
        return { kind: 'showCode', code };
      }),
    erase: () => deleteBackup().then(close),
    close,
  };
}
