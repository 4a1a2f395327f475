import BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useFootRoom } from '@/components/Page';
import { Reveal } from '@/components/Reveal';
import { Touch } from '@/components/Touch';
import { useRoles } from '@/theme/roles';
import { corner, space, TOUCH_SIZE } from '@/theme/scales';

/** The shares of the screen's height at which the sheet rests. */
export const RESTS = [0.38, 0.6, 0.88] as const;
const SNAP_POINTS = RESTS.map((share) => `${share * 100}%`);
const TALLEST = RESTS.length - 1;

/**
 * To show a focused row that is below the screen, a browser scrolls whatever hides it, and the sheet
 * would end up over the title. So there the list ends at the screen, and the sheet hides nothing.
 */
const ENDS_AT_SCREEN = Platform.OS === 'web';

interface StopsSheetProps {
  screenHeight: number;
  children: ReactNode;
}

/** The sheet moves by its handle, dragged or tapped, so that its stops scroll at any height. */
export function StopsSheet({ screenHeight, children }: StopsSheetProps): ReactElement {
  const { t } = useTranslation('maps');
  const { canvas, outline, shadowOverMap } = useRoles();
  const [rest, setRest] = useState(0);
  const belowScreen = (RESTS[TALLEST]! - RESTS[rest]!) * screenHeight;
  const footRoom = useFootRoom();

  const list = useRef<ScrollView>(null);
  const touched = useRef(false);
  const content = useRef<View>(null);
  const room = RESTS[0] * screenHeight - TOUCH_SIZE - footRoom;
  const reveal = useCallback(
    (view: View) =>
      view.measureLayout(content.current!, (_left, top, _width, height) => {
        const hidden = top + height - room;
        if (hidden > 0 && !touched.current) list.current?.scrollTo({ y: hidden });
      }),
    [room],
  );

  const handle = useCallback(
    () => (
      <Touch
        aria-label={t(rest === TALLEST ? 'sheet.shrink' : 'sheet.grow')}
        onPress={() => setRest((rest + 1) % RESTS.length)}
        style={styles.handle}
      >
        <View style={[styles.grip, { backgroundColor: outline }]} />
      </Touch>
    ),
    [t, rest, outline],
  );

  return (
    <BottomSheet
      index={rest}
      onChange={(index) => setRest(Math.max(0, index))}
      snapPoints={SNAP_POINTS}
      animateOnMount={false}
      detached={ENDS_AT_SCREEN}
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
      <ScrollView
        ref={list}
        tabIndex={0}
        onScrollBeginDrag={() => (touched.current = true)}
        style={ENDS_AT_SCREEN && { marginBottom: belowScreen }}
        contentContainerStyle={{ paddingBottom: footRoom + (ENDS_AT_SCREEN ? 0 : belowScreen) }}
      >
        <View ref={content} collapsable={false} style={styles.content}>
          <Reveal value={reveal}>{children}</Reveal>
        </View>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: corner.lead, borderTopRightRadius: corner.lead },
  handle: { alignItems: 'center' },
  grip: { width: 40, height: 5, borderRadius: corner.pill },
  content: { gap: space.md, paddingHorizontal: space.xl },
});
