import type { ComponentPropsWithRef, ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '@/theme/scales';

export interface TouchProps extends Omit<ComponentPropsWithRef<typeof Pressable>, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a row of several facts: the one sentence that a screen reader says in their place. */
  sentence?: string;
}

/** Anything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Touch({ style, sentence, ...rest }: TouchProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...(sentence && { 'aria-label': sentence, testID: 'sentence' })}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
});
