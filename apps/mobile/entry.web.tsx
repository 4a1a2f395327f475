import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import { preloadTicket } from '@/features/tickets/preloadTicket';
// A route is fetched on first use, unless this file names it. These four are named, since a route
// that must be fetched suspends, and React then holds the screen back for 300 ms.
import './app/_layout';
import './app/(tabs)/_layout';

const TICKET_PATIENCE_MS = 2000;

/** The router's own entry adds a manager of <head>, which the app does not use. */
const draw = (): void => registerRootComponent(() => <ExpoRoot context={ctx} />);

const [, ticketId] = /^\/ticket\/(.+)/.exec(location.pathname) ?? [];
if (ticketId) {
  // The screen's code runs while the database's worker starts. Drawing it empty first would cost
  // more than the wait.
  setTimeout(() => require('./app/ticket/[id]'));
  const patience = new Promise((resolve) => setTimeout(resolve, TICKET_PATIENCE_MS));
  void Promise.race([preloadTicket(ticketId), patience]).finally(draw);
} else {
  require('./app/(tabs)/index');
  draw();
}
