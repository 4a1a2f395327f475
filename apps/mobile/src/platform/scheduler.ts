import i18next from 'i18next';
import { Platform } from 'react-native';
import type { Permission } from './permission';

/** The train that a tap on an arrival reminder opens. */
type TrainLink = { tripId: string; stationId: string };

interface LocalNotification<Link = TrainLink> {
  /** Scheduling an id again replaces its notification. */
  id: string;
  title: string;
  body: string;
  /** What a tap opens. */
  link: Link;
  /** How long from now. With no time left, it is shown at once. */
  inMs: number;
}

export interface NotificationScheduler<Link = TrainLink> {
  /** With `ask`, it puts the system's question if that may still be done. */
  permission(options: { ask: boolean }): Promise<Permission>;
  schedule(notification: LocalNotification<Link>): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The ids that are still waiting for their time. */
  pending(): Promise<string[]>;
  /** Reports taps, the one that launched the app included, until the result is called. */
  onOpened(open: (link: Link) => void): () => void;
}

/** A kind of notification. Each kind's scheduler sees only its own. */
interface Channel {
  channelId: string;
  name(): string;
  /** A Focus mode on iOS silences any level below `timeSensitive`. */
  interruptionLevel: 'active' | 'timeSensitive';
  owns(notificationId: string): boolean;
}

/** iOS refuses a date that has passed by the time it reads it. */
const MIN_DELAY_MS = 2000;

/** Loaded on first use, which is after the first screen has been drawn. */
const loadNotifications = (): typeof import('expo-notifications') => require('expo-notifications');

const createScheduler = <Link extends Record<string, string>>({
  channelId,
  name,
  interruptionLevel,
  owns,
}: Channel): NotificationScheduler<Link> => ({
  async permission({ ask }) {
    const { AndroidImportance, ...notifications } = loadNotifications();
    // Android shows its question only once the app has a channel, and a restored phone may have none.
    if (Platform.OS === 'android') {
      await notifications.setNotificationChannelAsync(channelId, {
        name: name(),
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

      content: { title, body, data: link, sound: true, interruptionLevel },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: Date.now() + Math.max(inMs, MIN_DELAY_MS),
        channelId,
      },
    });
  },

  cancel: (id) => loadNotifications().cancelScheduledNotificationAsync(id),

  pending: async () =>
    (await loadNotifications().getAllScheduledNotificationsAsync())
      .map(({ identifier }) => identifier)
      .filter(owns),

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
      if (!tap || !owns(tap.notification.request.identifier)) return;
      notifications.clearLastNotificationResponse();
      open(tap.notification.request.content.data as Link);
    };
    handleTap(notifications.getLastNotificationResponse());
    const taps = notifications.addNotificationResponseReceivedListener(handleTap);
    return () => taps.remove();
  },
});

const TICKET_NOTICE_ID = /^ticket-/;

export const arrivalNotifications = createScheduler<TrainLink>({
  channelId: 'arrivals',
  name: () => i18next.t('reminders:channel'),
  interruptionLevel: 'timeSensitive',
  owns: (id) => !TICKET_NOTICE_ID.test(id),
});

/** For notices about expiring tickets. Their ids must begin with `ticket-`. */
export const ticketExpiryNotifications = createScheduler<{ ticketId: string }>({
  channelId: 'tickets',
  name: () => i18next.t('tickets:expiry.title'),
  interruptionLevel: 'active',
  owns: (id) => TICKET_NOTICE_ID.test(id),
});
