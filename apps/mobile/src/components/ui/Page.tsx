import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/navigation';
import { useIsNarrow } from '@/theme/typography';
import { useThemeColors } from '@/theme/colors';
import { MAX_CONTENT_WIDTH, space } from '@/theme/scales';
import { IconButton } from './Button';
import { Text } from './Text';
import { TicketShortcut } from './TicketShortcut';

/** The height of what floats over the foot of a tab's page. Null outside the tabs. */
export const TabBarHeightContext = createContext<number | null>(null);

/** How much room the end of a page must leave for the tab bar or the home bar. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return (use(TabBarHeightContext) ?? bottom) + space.xl;
}

/** On a narrower screen, a large title leaves no room for a dense page's buttons. */
const DENSE_LARGE_TITLE_WIDTH = 360;

interface PageProps extends Pick<ScrollViewProps, 'refreshControl'> {
  title: string;
  /** Controls at the end of the title's line. */
  actions?: ReactNode;
  /** Stays in view at the foot of a page outside the tabs. */
  footer?: ReactNode;
  /** The children scroll by themselves, as a long list does, and keep their own gutters. */
  fixed?: boolean;
  /** Tighter gutters and gaps, for a tab that must show much at once. */
  dense?: boolean;
  children: ReactNode;
}

/** The canvas, safe areas, title and back button of every screen. */
export function Page({
  title,
  actions,
  footer,
  fixed,
  dense,
  refreshControl,
  children,
}: PageProps): ReactElement {
  const { t } = useTranslation();
  const { canvas, hairline } = useThemeColors();
  const { top } = useSafeAreaInsets();
  const inTabs = use(TabBarHeightContext) !== null;
  const bottomPadding = useBottomPadding();
  const narrow = useIsNarrow();
  const { width } = useWindowDimensions();
  const largeTitle = inTabs && !(dense && width < DENSE_LARGE_TITLE_WIDTH);
  return (
    <LinearGradient colors={canvas} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View role="main" style={[styles.column, { paddingTop: top }]}>
          <View style={[styles.top, dense && styles.denseTop]}>
            {!inTabs && (
              <IconButton raised icon="chevron-back" label={t('back')} onPress={goBack} />
            )}
            <Text
              preset={narrow ? 'bodyStrong' : largeTitle ? 'title' : 'heading'}
              role="heading"
              aria-level={1}
              style={dense ? styles.tall : styles.fill}
            >
              {title}
            </Text>
            {actions}
            {!inTabs && <TicketShortcut />}
          </View>
          {fixed ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[
                styles.content,
                styles.tall,
                dense && styles.denseContent,
                { paddingBottom: footer ? space.xl : bottomPadding },
              ]}
            >
              {children}
            </ScrollView>
          )}
          {footer && (
            <View
              style={[
                styles.content,
                styles.footer,
                { paddingBottom: bottomPadding, borderColor: hairline },
              ]}
            >
              {footer}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 68,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
  },
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingTop: space.xs },
  denseTop: {
    flexWrap: 'wrap',
    gap: 0,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  denseContent: { gap: space.sm, paddingHorizontal: space.lg },
  footer: { paddingTop: space.md, borderTopWidth: 1 },
  // Lets a child with `flex`, such as a map, take the room that is left.
  tall: { flexGrow: 1 },
});
