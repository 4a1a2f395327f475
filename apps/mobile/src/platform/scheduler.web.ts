import type { NotificationScheduler } from './scheduler';

/** A longer timer fires at once. */
const MAX_TIMER_MS = 2 ** 31 - 1;

/** A page cannot schedule anything, so a notification comes only while its tab is open. */
function createScheduler<Link>(): NotificationScheduler<Link> {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  let onTap: ((link: Link) => void) | undefined;
  return {
    async permission({ ask }) {
      if (!('Notification' in window)) return 'denied';
      const answer = ask ? await Notification.requestPermission() : Notification.permission;
      return answer === 'default' ? 'unasked' : answer;
    },

    async schedule({ id, title, body, link, inMs }) {
      clearTimeout(timers.get(id));
      const show = (): void => {
        timers.delete(id);
        new Notification(title, { body, tag: id }).onclick = (): void => onTap?.(link);
      };
      if (inMs <= MAX_TIMER_MS) timers.set(id, setTimeout(show, inMs));
    },

    async cancel(id) {
      clearTimeout(timers.get(id));
      timers.delete(id);
    },

    pending: async () => [...timers.keys()],

    onOpened(open) {
      onTap = open;
      return () => (onTap = undefined);
    },
  };
}

export const arrivalNotifications: NotificationScheduler = createScheduler();
export const ticketExpiryNotifications = createScheduler<{ ticketId: string }>();
