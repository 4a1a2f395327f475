import type { ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { textPresets } from '@/theme/typography';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { ErrorAnnouncer } from './ErrorAnnouncer';
import { Text } from './Text';

interface TextFieldProps extends ComponentPropsWithRef<typeof TextInput> {
  label: string;
  help?: string;
  error?: string;
}

/** A text input with its label above, and its help or error beneath. */
export function TextField({ label, help, error, style, ...input }: TextFieldProps): ReactElement {
  const { card, ink, inkSoft, outline, tones } = useThemeColors();
  return (
    <View style={styles.field}>
      <Text preset="captionStrong" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={inkSoft}
        {...input}
        style={[
          textPresets.body,
          styles.input,
          { backgroundColor: card, color: ink, borderColor: error ? tones.danger.ink : outline },
          style,
        ]}
      />
      {error ? (
        <ErrorAnnouncer message={error}>
          <Text preset="caption" color={tones.danger.ink}>
            {error}
          </Text>
        </ErrorAnnouncer>
      ) : (
        help && (
          <Text preset="caption" secondary>
            {help}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.md,
    borderWidth: 1,
  },
});
