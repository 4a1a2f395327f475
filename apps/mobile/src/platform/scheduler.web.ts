import type { LocalNotification, NotificationScheduler } from './scheduler';

const timers = new Map<string, ReturnType<typeof setTimeout>>();
let onTap: ((link: LocalNotification['link']) => void) | undefined;

/** A page cannot schedule anything, so a reminder comes only while its tab is open. */
export const scheduler: NotificationScheduler = {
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
    timers.set(id, setTimeout(show, inMs));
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
