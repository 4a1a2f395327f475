import '@/i18n/setup';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { watchConnectivity } from '@/services/connectivity';
import { queries, refreshOnReturn } from '@/services/queries';
import { useRoles } from '@/theme/roles';
import { useTypeface } from '@/theme/typeface';
import { Upkeep } from '../components/Upkeep';

/** What surrounds every screen: providers, the navigation stack and the background work. */
export function RootFrame(): ReactElement | null {
  const { canvas } = useRoles();
  const typefaceReady = useTypeface();
  useEffect(watchConnectivity, []);
  useEffect(refreshOnReturn, []);

  if (!typefaceReady) return null;
  return (
    <QueryClientProvider client={queries}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: canvas[0] } }} />
      <Upkeep />
    </QueryClientProvider>
  );
}
