import '@expo/metro-runtime';
import { preloadTicket } from '@/features/tickets/preloadTicket';
// A route is fetched on first use, unless this file names it. These four are named, since a route
// that must be fetched suspends, and React then holds the screen back for 300 ms.
import './app/_layout';
import './app/(tabs)/_layout';

const TICKET_TIMEOUT_MS = 2000;

const start = (): void => require('expo-router/entry');

const [, ticketId] = /^\/ticket\/(.+)/.exec(location.pathname) ?? [];
if (ticketId) {
  // The screen's code runs while the database's worker starts. Drawing it empty first would cost
  // more than the wait.
  setTimeout(() => require('./app/ticket/[id]'));
  const timeout = new Promise((resolve) => setTimeout(resolve, TICKET_TIMEOUT_MS));
  void Promise.race([preloadTicket(ticketId), timeout]).finally(start);
} else {
  require('./app/(tabs)/index');
  start();
}
