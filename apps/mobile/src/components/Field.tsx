import type { ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { presets } from '@/theme/presets';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { Alarm } from './Alarm';
import { Words } from './Words';

interface FieldProps extends ComponentPropsWithRef<typeof TextInput> {
  label: string;
  help?: string;
  error?: string;
}

/** A text input with its label above, and its help or error beneath. */
export function Field({ label, help, error, style, ...input }: FieldProps): ReactElement {
  const { card, ink, inkSoft, outline, tones } = useRoles();
  return (
    <View style={styles.field}>
      <Words preset="captionStrong" aria-hidden>
        {label}
      </Words>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={inkSoft}
        {...input}
        style={[
          presets.body,
          styles.input,
          { backgroundColor: card, color: ink, borderColor: error ? tones.danger.ink : outline },
          style,
        ]}
      />
      {error ? (
        <Alarm says={error}>
          <Words preset="caption" color={tones.danger.ink}>
            {error}
          </Words>
        </Alarm>
      ) : (
        help && (
          <Words preset="caption" soft>
            {help}
          </Words>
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
    borderRadius: corner.md,
    borderWidth: 1,
  },
});
