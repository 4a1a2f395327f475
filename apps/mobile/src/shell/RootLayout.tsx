import '@/i18n/setup';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { watchConnectivity } from '@/platform/connectivity';
import { queryClient, refetchOnResume } from '@/api/queryClient';
import { useThemeColors } from '@/theme/colors';
import { useAppFonts } from '@/theme/fonts';
import { BackgroundTasks } from './BackgroundTasks';

/** What surrounds every screen: providers, the navigation stack and the background work. */
export function RootLayout(): ReactElement | null {
  const { canvas } = useThemeColors();
  const typefaceReady = useAppFonts();
  useEffect(watchConnectivity, []);
  useEffect(refetchOnResume, []);

  if (!typefaceReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: canvas[0] } }} />
      <BackgroundTasks />
    </QueryClientProvider>
  );
}
