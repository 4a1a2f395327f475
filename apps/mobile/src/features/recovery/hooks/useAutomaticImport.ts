import { useQuery } from '@tanstack/react-query';
import { useIsFeatureUnlocked } from '@/features/paywall';
import { useAccountId } from '@/storage/session';
import { importPurchases } from '../recoveryApi';

/** Brings a subscriber's new tickets in at launch and on each return to the app. */
export function useAutomaticImport(): void {
  const unlocked = useIsFeatureUnlocked('autoImport');
  const accountId = useAccountId();
  useQuery({
    queryKey: ['automatic-import', accountId],
    queryFn: () => importPurchases().then(() => null),
    enabled: unlocked && accountId !== null,
  });
}
