import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '@/theme/presets';
import type { Tone } from '@/theme/roles';
import { space } from '@/theme/scales';
import { Glyph, GlyphTile, type GlyphName } from './Glyph';
import { Touch, type TouchProps } from './Touch';
import { Words } from './Words';

interface RowProps extends Omit<TouchProps, 'children' | 'style'> {
  title: string;
  caption?: string;
  icon?: GlyphName;
  tone?: Tone;
  /** Replaces the chevron of a row that can be tapped. */
  trailing?: ReactNode;
}

/** One line of a `RowGroup`: icon tile, title, caption, and a chevron or a control. */
export function Row({ title, caption, icon, tone, trailing, ...touch }: RowProps): ReactElement {
  const cramped = useCramped();
  const content = (
    <>
      {icon && !cramped && <GlyphTile name={icon} tone={tone} size={40} />}
      <View style={styles.words}>
        <Words preset="bodyStrong" soft={touch.disabled === true}>
          {title}
        </Words>
        {caption && (
          <Words preset="caption" soft>
            {caption}
          </Words>
        )}
      </View>
      {trailing ?? (touch.onPress && !touch.disabled && <Glyph name="chevron-forward" size={18} />)}
    </>
  );
  return touch.onPress ? (
    <Touch {...touch} style={styles.row}>
      {content}
    </Touch>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
