import '@/i18n/setup';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { AccountUpkeep } from '@/features/account/AccountUpkeep';
import { JourneyUpkeep } from '@/features/reminders/JourneyUpkeep';
import { TicketUpkeep } from '@/features/tickets/TicketUpkeep';
import { watchConnectivity } from '@/services/connectivity';
import { queries, refreshOnReturn } from '@/services/queries';
import { useRoles } from '@/theme/roles';
import { FONT_FILES } from '@/theme/typeface';
import { PurchaseUpkeep } from '../components/PurchaseUpkeep';

/** What surrounds every screen: providers, the navigation stack and the background work. */
export function RootFrame(): ReactElement | null {
  const { canvas } = useRoles();
  const [fontsLoaded, fontFailure] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  useEffect(watchConnectivity, []);
  useEffect(refreshOnReturn, []);

  // A browser swaps a font in when it arrives; a phone would keep the system's.
  if (!fontsLoaded && !fontFailure && Platform.OS !== 'web') return null;
  return (
    <QueryClientProvider client={queries}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: canvas[0] } }} />
      <TicketUpkeep />
      <AccountUpkeep />
      <PurchaseUpkeep />
      <JourneyUpkeep />
    </QueryClientProvider>
  );
}
