import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

const TAG = 'bright-screen';

/** The rider's own brightness, while it is overridden. */
let ownLevel: number | undefined;
let lastChange: Promise<unknown> = Promise.resolve();

async function brighten(): Promise<void> {
  ownLevel ??= await getBrightnessAsync();
  await setBrightnessAsync(1);
}

async function restore(): Promise<void> {
  if (ownLevel === undefined) return;
  await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(ownLevel));
  ownLevel = undefined;
}

/** In order, or a quick return would take full brightness for the rider's own. A browser refuses. */
function setBright(bright: boolean): void {
  lastChange = lastChange.then(bright ? brighten : restore).catch(Boolean);
  (bright ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(Boolean);
}

/** Keeps the screen awake and at full brightness until the result is called. */
export function holdScreenBright(): () => void {
  setBright(true);
  // On iOS the brightness is the whole phone's, so it is given back while another app is in front.
  const front = AppState.addEventListener('change', (state) => setBright(state === 'active'));
  return () => {
    front.remove();
    setBright(false);
  };
}
