import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { useBackupStatus } from '@/features/backup';
import { useEntitlement } from '@/features/paywall';
import { useStoredTickets } from '@/features/tickets';
import { useConnectivity } from '@/platform/connectivity';
import { useDiagnostics } from '@/storage/diagnostics';
import { useSignedIn } from '@/storage/session';

/** The whole report, exactly as it is shown and shared. A field that is not named here is not in it. */
export function useDiagnosticsReport(): string {
  const facts = {
    app: Constants.expoConfig?.version,
    system: `${Platform.OS} ${Platform.Version}`,
    offline: useConnectivity().offline,
    signedIn: useSignedIn(),
    subscribed: useEntitlement()?.pro === true,
    backup: useBackupStatus().kind,
    ticketStorage: useStoredTickets().phase,
  };
  const calls = useDiagnostics().calls.map(
    ({ at, method, route, status, ms }) =>
      `${at} ${method} ${route} ${status ?? 'no reply'} ${ms} ms`,
  );
  return [...Object.entries(facts).map((fact) => fact.join(': ')), '', ...calls].join('\n');
}
