import { useBackupUpkeep } from '@/features/backup/hooks/useBackupStatus';
import { useOrderUpkeep } from '@/features/checkout/hooks/useOrderUpkeep';
import { useAutomaticImport } from '@/features/recovery/hooks/useAutomaticImport';

/** The background work that brings tickets in and backs them up. */
export function PurchaseUpkeep(): null {
  useOrderUpkeep();
  useAutomaticImport();
  useBackupUpkeep();
  return null;
}
