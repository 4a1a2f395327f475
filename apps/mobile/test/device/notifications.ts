// The system's notification centre: one request an identifier, and no more than iOS's 64.
jest.mock('expo-notifications', () => {
  const { notifications } = require('../trip/deviceState');
  const permission = () => ({
    granted: notifications().permission === 'granted',
    canAskAgain: notifications().permission !== 'denied',
  });
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    getPermissionsAsync: async () => permission(),
    requestPermissionsAsync: async () => {
      const centre = notifications();
      if (centre.permission === 'undetermined') centre.permission = centre.answer;
      return permission();
    },
    setNotificationChannelAsync: async (id, channel) =>
      void notifications().channels.set(id, channel),
    scheduleNotificationAsync: async (request) => {
      const { pending } = notifications();
      const identifier = request.identifier ?? require('node:crypto').randomUUID();
      if (pending.size < 64 || pending.has(identifier))
        pending.set(identifier, { ...request, identifier });
      return identifier;
    },
    cancelScheduledNotificationAsync: async (id) => void notifications().pending.delete(id),
    getAllScheduledNotificationsAsync: async () => [...notifications().pending.values()],
    setNotificationHandler: (handler) => (notifications().handler = handler),
    getLastNotificationResponse: () => notifications().lastTap,
    clearLastNotificationResponse: () => (notifications().lastTap = null),
    addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
  };
});
