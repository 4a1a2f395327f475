import { Mutex } from 'async-mutex';
import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

const TAG = 'bright-screen';

/** The rider's own brightness, while it is overridden. */
let originalBrightness: number | undefined;
const changes = new Mutex();

async function brighten(): Promise<void> {
  originalBrightness ??= await getBrightnessAsync();
  await setBrightnessAsync(1);
}

async function restore(): Promise<void> {
  if (originalBrightness === undefined) return;
  await (Platform.OS === 'android'
    ? restoreSystemBrightnessAsync()
    : setBrightnessAsync(originalBrightness));
  originalBrightness = undefined;
}

/** In order, or a quick return would take full brightness for the rider's own. A browser refuses. */
function setBright(bright: boolean): void {
  changes.runExclusive(bright ? brighten : restore).catch(Boolean);
  (bright ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(Boolean);
}

/** Keeps the screen awake and at full brightness until the result is called. */
export function keepScreenBright(): () => void {
  setBright(true);
  // On iOS the brightness is the whole phone's, so it is given back while another app is in front.
  const subscription = AppState.addEventListener('change', (state) =>
    setBright(state === 'active'),
  );
  return () => {
    subscription.remove();
    setBright(false);
  };
}
