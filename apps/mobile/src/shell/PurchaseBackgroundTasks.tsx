import { useAutoBackup } from '@/features/backup';
import { useFinalizePendingOrder } from '@/features/checkout';
import { useAutomaticImport, useRecoveryAttempt } from '@/features/recovery';

/** The background work that brings tickets in and backs them up. */
export function PurchaseBackgroundTasks(): null {
  useFinalizePendingOrder();
  useAutomaticImport();
  useRecoveryAttempt();
  useAutoBackup();
  return null;
}
