import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useThemeColors, type Tone } from '@/theme/colors';
import { space } from '@/theme/scales';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

/** Shown where content is empty or failed to load. */
export function EmptyState({ icon, title, text, tone, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile name={icon} tone={tone} size={64} />
      <Text preset="heading" role="heading" aria-level={2} centered>
        {title}
      </Text>
      {text && (
        <Text secondary centered>
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

/** Shown while content loads. */
export function Spinner({ label }: { label: string }): ReactElement {
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={useThemeColors().accent} />
      <Text secondary centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xxxl,
    paddingHorizontal: space.lg,
  },
});
