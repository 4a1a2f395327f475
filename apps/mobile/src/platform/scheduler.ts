import i18next from 'i18next';
import { Platform } from 'react-native';
import type { Permission } from './permission';

export interface LocalNotification {
  /** Scheduling an id again replaces its notification. */
  id: string;
  title: string;
  body: string;
  /** The train that a tap opens. */
  link: { tripId: string; stationId: string };
  /** How long from now. With no time left, it is shown at once. */
  inMs: number;
}

export interface NotificationScheduler {
  /** With `ask`, it puts the system's question if that may still be done. */
  permission(options: { ask: boolean }): Promise<Permission>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The ids that are still waiting for their time. */
  pending(): Promise<string[]>;
  /** Reports taps, the one that launched the app included, until the result is called. */
  onOpened(open: (link: LocalNotification['link']) => void): () => void;
}

const channelId = 'arrivals';

/** iOS refuses a date that has passed by the time it reads it. */
const MIN_DELAY_MS = 2000;

/** Loaded on first use, which is after the first screen has been drawn. */
const loadNotifications = (): typeof import('expo-notifications') => require('expo-notifications');

export const scheduler: NotificationScheduler = {
  async permission({ ask }) {
    const { AndroidImportance, ...notifications } = loadNotifications();
    // Android shows its question only once the app has a channel, and a restored phone may have none.
    if (Platform.OS === 'android') {
      const name = i18next.t('reminders:channel');
      await notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: AndroidImportance.HIGH,
      });
    }
    const { granted, canAskAgain } = await (ask
      ? notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      : notifications.getPermissionsAsync());
    if (granted) return 'granted';
    return canAskAgain && !ask ? 'unasked' : 'denied';
  },

  async schedule({ id, title, body, link, inMs }) {
    const { scheduleNotificationAsync, SchedulableTriggerInputTypes } = loadNotifications();
    await scheduleNotificationAsync({
      identifier: id,
      // A Focus mode on iOS silences any lower level.
      content: { title, body, data: link, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: Date.now() + Math.max(inMs, MIN_DELAY_MS),
        channelId,
      },
    });
  },

  cancel: (id) => loadNotifications().cancelScheduledNotificationAsync(id),

  pending: async () =>
    (await loadNotifications().getAllScheduledNotificationsAsync()).map(
      ({ identifier }) => identifier,
    ),

  onOpened(open) {
    const notifications = loadNotifications();
    // With no handler, a reminder that comes while the app is in front is dropped.
    notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const handleTap = (tap: ReturnType<typeof notifications.getLastNotificationResponse>): void => {
      if (!tap) return;
      notifications.clearLastNotificationResponse();
      open(tap.notification.request.content.data as LocalNotification['link']);
    };
    handleTap(notifications.getLastNotificationResponse());
    const taps = notifications.addNotificationResponseReceivedListener(handleTap);
    return () => taps.remove();
  },
};
