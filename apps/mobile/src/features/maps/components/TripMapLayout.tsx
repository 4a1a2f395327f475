import type { TripReply } from '@rail/shared/schemas/trips';
import { Stack } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { goBack } from '@/lib/navigation';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { TicketShortcut } from '@/components/ui/TicketShortcut';
import { useScreenReader } from '@/platform/screenReader';
import { useIsNarrow } from '@/theme/typography';
import { useThemeColors } from '@/theme/colors';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radii, space } from '@/theme/scales';
import { useTripMapData } from '../hooks/useTripMapData';
import { MapLegend } from './MapLegend';
import { RailMap } from './RailMap';
import { SNAP_FRACTIONS, StopsSheet } from './StopsSheet';

const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** On a smaller screen, the card and the sheet would leave nothing of the map between them. */
const MIN_SCREEN = { width: 360, height: 740 };

/** Under a tall card the route keeps this height and is partly covered, so as not to shrink to a dot. */
const MIN_MAP_HEIGHT = 140;

/** The strip above the sheet that the card never covers, for the legend and the zoom buttons. */
const CONTROLS_HEIGHT = MIN_TOUCH_SIZE + 2 * space.sm;

interface TripMapLayoutProps {
  trip: TripReply;
  title: string;
  /** The status card. */
  summary: ReactNode;
  actions?: ReactNode;
  /** Stays in view above the stops. */
  toolbar: ReactNode;
  children: ReactNode;
}

/**
 * A subscriber's departure detail: map behind, status above, stops in a sheet. With a screen reader,
 * large text or a small screen it is one scrolling page, with the map as a card.
 */
export default function TripMapLayout({
  trip,
  title,
  summary,
  actions,
  toolbar,
  children,
}: TripMapLayoutProps): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const { card, canvas } = useThemeColors();
  const { top } = useSafeAreaInsets();
  const screen = useWindowDimensions();
  // A banner above the screen can leave it less than the window's height.
  const [height, setHeight] = useState(screen.height);
  const [headerHeight, setHeaderHeight] = useState(0);
  const mapData = useTripMapData(trip);
  const small = screen.width < MIN_SCREEN.width || screen.height < MIN_SCREEN.height;
  const plain = [useScreenReader(), useIsNarrow(), small].some(Boolean);
  const [train] = mapData.trains;
  const legend = train ? (
    <MapLegend {...train} />
  ) : (
    <Text preset="small" secondary>
      {t('noPosition')}
    </Text>
  );

  // From iOS 26, a drag to the right anywhere goes back, also on a map. The edge swipe still works.
  const noFullScreenBack = <Stack.Screen options={SCREEN_OPTIONS} />;

  if (plain) {
    return (
      <Page title={title} actions={actions}>
        {noFullScreenBack}
        {summary}
        {toolbar}
        {children}
        <RailMap {...mapData} label={t('tripMap')} style={styles.mapCard} />
        {legend}
      </Page>
    );
  }

  const sheetHeight = height * SNAP_FRACTIONS[0];
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: canvas[0] }]}>
      {noFullScreenBack}
      <View
        role="main"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
        style={styles.column}
      >
        <RailMap
          {...mapData}
          label={t('tripMap')}
          controlsTop={headerHeight}
          insetTop={Math.min(headerHeight + space.xl, height - sheetHeight - MIN_MAP_HEIGHT)}
          insetBottom={sheetHeight}
          style={StyleSheet.absoluteFill}
        />
        <View
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          style={[
            styles.header,
            { paddingTop: top + space.md, maxHeight: height - sheetHeight - CONTROLS_HEIGHT },
          ]}
        >
          <View style={styles.titleLine}>
            <IconButton raised icon="chevron-back" label={t('common:back')} onPress={goBack} />
            <View style={styles.fill}>
              <View style={[styles.chip, { backgroundColor: card }]}>
                <Text preset="bodyStrong" role="heading" aria-level={1}>
                  {title}
                </Text>
              </View>
            </View>
            {actions}
            <TicketShortcut />
          </View>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            style={styles.summary}
            contentContainerStyle={styles.summaryContent}
          >
            {summary}
          </ScrollView>
        </View>
        <View style={[styles.chip, styles.legend, { backgroundColor: card }]}>{legend}</View>
        <StopsSheet screenHeight={height} toolbar={toolbar}>
          {children}
        </StopsSheet>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    // Unlike `hidden`, this is never scrolled by a browser that wants to show a focused row.
    overflow: (Platform.OS === 'web' ? 'clip' : 'hidden') as 'hidden',
  },
  header: { gap: space.sm, pointerEvents: 'box-none' },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
  },
  summary: { flexGrow: 0 },
  summaryContent: { gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.sm },
  chip: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  legend: { marginLeft: space.xl, paddingHorizontal: space.sm, paddingVertical: space.xs },
  mapCard: { height: 300, borderRadius: radii.card },
});
