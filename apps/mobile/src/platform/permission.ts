import { Linking, Platform } from 'react-native';

/** `unasked` until the system has shown its question. */
export type Permission = 'granted' | 'denied' | 'unasked';

/** Opens the app's page in the system settings. A browser has none that a page may open. */
export const openSystemSettings =
  Platform.OS === 'web' ? undefined : (): void => void Linking.openSettings();
