import { useAutoBackup } from '@/features/backup/hooks/useBackupStatus';
import { useFinalizePendingOrder } from '@/features/checkout/hooks/useFinalizePendingOrder';
import { useAutomaticImport } from '@/features/recovery/hooks/useAutomaticImport';

/** The background work that brings tickets in and backs them up. */
export function PurchaseBackgroundTasks(): null {
  useFinalizePendingOrder();
  useAutomaticImport();
  useAutoBackup();
  return null;
}
