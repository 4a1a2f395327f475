import type { TripReply } from '@rail/shared/calls/trips';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlyphButton } from '@/components/Button';
import { leavePage, Page } from '@/components/Page';
import { Words } from '@/components/Words';
import { useScreenReader } from '@/services/screenReader';
import { useCramped } from '@/theme/presets';
import { useRoles } from '@/theme/roles';
import { COLUMN_WIDTH, corner, space } from '@/theme/scales';
import { useJourneyScene } from '../hooks/useJourneyScene';
import { MapKey } from './MapKey';
import { RailMap } from './RailMap';
import { RESTS, StopsSheet } from './StopsSheet';

/** On a smaller screen, the card and the sheet would leave nothing of the map between them. */
const LEAST = { width: 360, height: 740 };

/** Under a tall card the route keeps this height and is partly covered, so as not to shrink to a dot. */
const LEAST_MAP_HEIGHT = 140;

interface JourneyMapLayoutProps {
  trip: TripReply;
  title: string;
  /** The status card. */
  summary: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/**
 * A subscriber's departure detail: map behind, status above, stops in a sheet. With a screen reader,
 * large text or a small screen it is one scrolling page, with the map as a card.
 */
export default function JourneyMapLayout({
  trip,
  title,
  summary,
  actions,
  children,
}: JourneyMapLayoutProps): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const { card, canvas } = useRoles();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [headHeight, setHeadHeight] = useState(0);
  const scene = useJourneyScene(trip);
  const small = width < LEAST.width || height < LEAST.height;
  const plain = [useScreenReader(), useCramped(), small].some(Boolean);
  const [train] = scene.trains;
  const key = train ? (
    <MapKey {...train} />
  ) : (
    <Words preset="small" soft>
      {t('noPosition')}
    </Words>
  );

  if (plain) {
    return (
      <Page title={title} actions={actions}>
        {summary}
        {children}
        <RailMap {...scene} label={t('journeyMap')} style={styles.mapCard} />
        {key}
      </Page>
    );
  }

  const sheetHeight = height * RESTS[0];
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: canvas[0] }]}>
      <View role="main" style={styles.column}>
        <RailMap
          {...scene}
          label={t('journeyMap')}
          coveredAbove={Math.min(headHeight, height - sheetHeight - LEAST_MAP_HEIGHT)}
          coveredBelow={sheetHeight}
          style={StyleSheet.absoluteFill}
        />
        <View
          onLayout={({ nativeEvent }) => setHeadHeight(nativeEvent.layout.height)}
          style={[styles.head, { paddingTop: top + space.md }]}
        >
          <View style={styles.titleLine}>
            <GlyphButton raised icon="chevron-back" label={t('common:back')} onPress={leavePage} />
            <View style={styles.fill}>
              <View style={[styles.chip, { backgroundColor: card }]}>
                <Words preset="bodyStrong" role="heading" aria-level={1}>
                  {title}
                </Words>
              </View>
            </View>
            {actions}
          </View>
          {summary}
          <View style={[styles.chip, styles.key, { backgroundColor: card }]}>{key}</View>
        </View>
        <StopsSheet screenHeight={height}>{children}</StopsSheet>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    // Unlike `hidden`, this is never scrolled by a browser that wants to show a focused row.
    overflow: (Platform.OS === 'web' ? 'clip' : 'hidden') as 'hidden',
  },
  head: { gap: space.sm, paddingHorizontal: space.xl, pointerEvents: 'box-none' },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  chip: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: corner.card,
  },
  key: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  mapCard: { height: 300, borderRadius: corner.card },
});
