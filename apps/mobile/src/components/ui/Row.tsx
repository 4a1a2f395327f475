import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '@/theme/typography';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/scales';
import { Icon, IconTile, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

interface RowProps extends Omit<PressableScaleProps, 'children' | 'style'> {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a row that can be tapped. */
  trailing?: ReactNode;
}

/** One line of a `RowGroup`: icon tile, title, caption, and a chevron or a control. */
export function Row({
  title,
  caption,
  icon,
  tone,
  trailing,
  ...pressable
}: RowProps): ReactElement {
  const narrow = useIsNarrow();
  const content = (
    <>
      {icon && !narrow && <IconTile name={icon} tone={tone} size={40} />}
      <View style={styles.words}>
        <Text preset="bodyStrong" secondary={pressable.disabled === true}>
          {title}
        </Text>
        {caption && (
          <Text preset="caption" secondary>
            {caption}
          </Text>
        )}
      </View>
      {trailing ??
        (pressable.onPress && !pressable.disabled && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  return pressable.onPress ? (
    <PressableScale {...pressable} style={styles.row}>
      {content}
    </PressableScale>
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
