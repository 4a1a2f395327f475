import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import { startTransition } from 'react';
import { ticketStore } from '@/features/tickets/storedTickets';
// Every other route is fetched on first use. These are in the entry, since a route that must be
// fetched suspends, and React then holds the screen back for 300 ms.
import './app/_layout';
import './app/(tabs)/_layout';
import './app/(tabs)/index';
import './app/ticket/[id]';

// A ticket needs the database's worker and the encoder, which can start while React draws the page.
if (location.pathname.startsWith('/ticket/'))
  void Promise.allSettled([ticketStore.open(), import('@/features/tickets/barcode/drawing')]);

// The router's own entry adds a manager of <head>, which the app does not use.
startTransition(() => registerRootComponent(() => <ExpoRoot context={ctx} />));
