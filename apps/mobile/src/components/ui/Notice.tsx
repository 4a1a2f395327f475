import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemeColors, type Tone } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { ErrorAnnouncer } from './ErrorAnnouncer';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A button that does something about it. */
  children?: ReactNode;
}

/** A tinted banner. A screen reader announces one whose tone is `danger`. */
export function Notice({
  text,
  title,
  tone = 'neutral',
  icon = 'information-circle',
  children,
}: NoticeProps): ReactElement {
  const { ink, fill } = useThemeColors().tones[tone];
  const banner = (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} size={20} color={ink} />
      <View style={styles.words}>
        {title && (
          <Text preset="captionStrong" color={ink}>
            {title}
          </Text>
        )}
        <Text preset="caption" color={ink}>
          {text}
        </Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
  if (tone !== 'danger') return banner;
  return <ErrorAnnouncer message={title ? `${title}. ${text}` : text}>{banner}</ErrorAnnouncer>;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radii.md },
  words: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  actions: { maxWidth: '100%', alignItems: 'flex-start', gap: space.xs, marginTop: space.xs },
});
