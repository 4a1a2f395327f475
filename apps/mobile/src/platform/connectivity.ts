import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { SERVER_URL } from './serverAddress';

/**
 * Offline means that the phone has no network at all, and no call has been answered since. The
 * reachability flag is ignored: it reads false or null for a while after the phone wakes.
 */
export const useConnectivity = create(() => ({ offline: false }));

let noNetwork = false;

/** A reply can arrive just after the network goes, so a call that gets none restores the flag. */
export function reportNoResponse(): void {
  if (noNetwork) useConnectivity.setState({ offline: true });
}

export function reportResponse(): void {
  if (useConnectivity.getState().offline) useConnectivity.setState({ offline: false });
}

/** Follows the phone's network until the returned function is called. */
export function watchConnectivity(): () => void {
  // Left alone, the library probes a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityShouldRun: () => false,
  });
  return NetInfo.addEventListener(({ isConnected }) => {
    noNetwork = isConnected === false;
    useConnectivity.setState({ offline: noNetwork });
  });
}

/** Has the system look at its networks afresh. Any change arrives through `watchConnectivity`. */
export async function recheckNetwork(): Promise<void> {
  await NetInfo.refresh();
}
