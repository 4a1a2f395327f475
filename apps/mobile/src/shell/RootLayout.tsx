import '@/i18n/setup';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { MyTrainBanner } from '@/features/myTrain';
import { watchConnectivity } from '@/platform/connectivity';
import { queryClient, refetchOnResume } from '@/api/queryClient';
import { TicketShortcutContext, type TicketShortcutProps } from '@/components/ui/TicketShortcut';
import { ActiveTicketButton } from '@/features/tickets';
import { inViewScreenLayout } from '@/lib/screenInView';
import { useThemeColors } from '@/theme/colors';
import { useAppFonts } from '@/theme/fonts';
import { BackgroundTasks } from './BackgroundTasks';

const renderTicketShortcut = (props: TicketShortcutProps): ReactElement => (
  <ActiveTicketButton {...props} />
);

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
      <TicketShortcutContext value={renderTicketShortcut}>
        <MyTrainBanner />
        <Stack
          screenLayout={inViewScreenLayout}
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: canvas[0] } }}
        />
      </TicketShortcutContext>
      <BackgroundTasks />
    </QueryClientProvider>
  );
}
