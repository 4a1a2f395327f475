import BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useBottomPadding } from '@/components/ui/Page';
import { ScrollIntoViewContext } from '@/components/ui/ScrollIntoViewContext';
import { PressableScale } from '@/components/ui/PressableScale';
import { useThemeColors } from '@/theme/colors';
import { radii, space, MIN_TOUCH_SIZE } from '@/theme/scales';

/** The shares of the screen's height at which the sheet rests. */
export const SNAP_FRACTIONS = [0.38, 0.6, 0.88] as const;
const SNAP_POINTS = SNAP_FRACTIONS.map((share) => `${share * 100}%`);
const TALLEST = SNAP_FRACTIONS.length - 1;

/**
 * To show a focused row that is below the screen, a browser scrolls whatever hides it, and the sheet
 * would end up over the title. So there the list ends at the screen, and the sheet hides nothing.
 */
const CLIP_TO_SCREEN = Platform.OS === 'web';

interface StopsSheetProps {
  screenHeight: number;
  /** Stays in view while the stops scroll. */
  toolbar: ReactNode;
  children: ReactNode;
}

/** The sheet moves by its handle, dragged or tapped, so that its stops scroll at any height. */
export function StopsSheet({ screenHeight, toolbar, children }: StopsSheetProps): ReactElement {
  const { t } = useTranslation('maps');
  const { canvas, outline, shadowOverMap } = useThemeColors();
  const [snapIndex, setSnapIndex] = useState(0);
  const belowScreen = (SNAP_FRACTIONS[TALLEST]! - SNAP_FRACTIONS[snapIndex]!) * screenHeight;
  const bottomPadding = useBottomPadding();

  const list = useRef<ScrollView>(null);
  const touched = useRef(false);
  const content = useRef<View>(null);
  const toolbarHeight = useRef(0);
  const room = SNAP_FRACTIONS[0] * screenHeight - MIN_TOUCH_SIZE - bottomPadding;
  const scrollIntoView = useCallback(
    (view: View) =>
      view.measureLayout(content.current!, (_left, top, _width, height) => {
        const hidden = Math.min(top, top + height + toolbarHeight.current - room);
        if (hidden > 0 && !touched.current) list.current?.scrollTo({ y: hidden });
      }),
    [room],
  );

  const handle = useCallback(
    () => (
      <PressableScale
        aria-label={t(snapIndex === TALLEST ? 'sheet.shrink' : 'sheet.grow')}
        onPress={() => setSnapIndex((snapIndex + 1) % SNAP_FRACTIONS.length)}
        style={styles.handle}
      >
        <View style={[styles.grip, { backgroundColor: outline }]} />
      </PressableScale>
    ),
    [t, snapIndex, outline],
  );

  return (
    <BottomSheet
      index={snapIndex}
      onChange={(index) => setSnapIndex(Math.max(0, index))}
      snapPoints={SNAP_POINTS}
      animateOnMount={false}
      detached={CLIP_TO_SCREEN}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      // By default the whole sheet is one slider, which hides its content from a screen reader.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={handle}
      style={[styles.sheet, { backgroundColor: canvas[1], boxShadow: shadowOverMap }]}
    >
      <View
        onLayout={({ nativeEvent }) => (toolbarHeight.current = nativeEvent.layout.height)}
        style={[styles.content, styles.toolbar]}
      >
        {toolbar}
      </View>
      <ScrollView
        ref={list}
        tabIndex={0}
        onScrollBeginDrag={() => (touched.current = true)}
        style={CLIP_TO_SCREEN && { marginBottom: belowScreen }}
        contentContainerStyle={{
          paddingBottom: bottomPadding + (CLIP_TO_SCREEN ? 0 : belowScreen),
        }}
      >
        <View ref={content} collapsable={false} style={styles.content}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.lead, borderTopRightRadius: radii.lead },
  handle: { alignItems: 'center' },
  grip: { width: 40, height: 5, borderRadius: radii.pill },
  content: { gap: space.md, paddingHorizontal: space.xl },
  toolbar: { gap: space.sm, paddingBottom: space.sm },
});
