import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoles, type Tone } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { Alarm } from './Alarm';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: GlyphName;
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
  const { ink, fill } = useRoles().tones[tone];
  const banner = (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Glyph name={icon} size={20} color={ink} />
      <View style={styles.words}>
        {title && (
          <Words preset="captionStrong" color={ink}>
            {title}
          </Words>
        )}
        <Words preset="caption" color={ink}>
          {text}
        </Words>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
  if (tone !== 'danger') return banner;
  return <Alarm says={title ? `${title}. ${text}` : text}>{banner}</Alarm>;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: corner.md },
  words: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  actions: { maxWidth: '100%', alignItems: 'flex-start', gap: space.xs, marginTop: space.xs },
});
