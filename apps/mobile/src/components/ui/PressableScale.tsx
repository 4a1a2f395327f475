import type { ComponentPropsWithRef, ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme/scales';

export interface PressableScaleProps extends Omit<
  ComponentPropsWithRef<typeof Pressable>,
  'style'
> {
  style?: StyleProp<ViewStyle>;
  /** For a row of several facts: the one sentence that a screen reader says in their place. */
  spokenLabel?: string;
  children?: ReactNode;
}

/** Anything that can be tapped: large enough for a thumb, and visibly pressed. */
export function PressableScale({
  style,
  spokenLabel,
  children,
  ...rest
}: PressableScaleProps): ReactElement {
  // In a browser a button's own label must quote its text, and a sentence says "minutes" for "min".
  // So there the sentence is the text alternative of the content, which names the button.
  const namedByContent = spokenLabel !== undefined && Platform.OS === 'web';
  return (
    <Pressable
      role="button"
      aria-label={namedByContent ? undefined : spokenLabel}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    >
      {namedByContent ? (
        <View role="group" aria-label={spokenLabel} style={styles.boxless}>
          {children}
        </View>
      ) : (
        children
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  boxless: { display: 'contents' },
});
