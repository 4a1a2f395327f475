import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrow } from '@/theme/typography';
import { useThemeColors } from '@/theme/colors';
import { MAX_CONTENT_WIDTH, radii, space } from '@/theme/scales';
import { IconButton } from './Button';
import { Text } from './Text';
import { TicketShortcut } from './TicketShortcut';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog at the foot of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { card, scrim } = useThemeColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, { backgroundColor: scrim, paddingTop: top + space.xxxl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { backgroundColor: card }]} onAccessibilityEscape={onClose}>
          <View style={styles.top}>
            <Text
              preset={useIsNarrow() ? 'bodyStrong' : 'heading'}
              role="heading"
              aria-level={1}
              style={styles.title}
            >
              {title}
            </Text>
            <TicketShortcut onOpen={onClose} />
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.lead,
    borderTopRightRadius: radii.lead,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    paddingLeft: space.xl,
  },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.xl },
});
