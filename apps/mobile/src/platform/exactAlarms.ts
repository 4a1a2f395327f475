import { Linking, Platform } from 'react-native';

const ANDROID_12 = 31;

/**
 * Opens the system's "Alarms & reminders" list, on the phones that have one. Without that
 * permission Android may hold a reminder back, and expo-notifications cannot say if it is granted.
 */
export const openExactAlarmSettings =
  Platform.OS === 'android' && Platform.Version >= ANDROID_12
    ? (): Promise<void> =>
        Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
          Linking.openSettings(),
        )
    : undefined;
