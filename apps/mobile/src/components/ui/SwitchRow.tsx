import type { ComponentProps, ReactElement } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { fixedColors, useThemeColors } from '@/theme/colors';
import { Row } from './Row';

interface SwitchRowProps extends Pick<ComponentProps<typeof Row>, 'title' | 'caption' | 'icon'> {
  on: boolean;
  onSwitch: (on: boolean) => void;
}

/** There the switch is an input, which would take the keyboard's focus from its row. */
const IN_BROWSER = { disabled: true, activeThumbColor: fixedColors.white };

/** A row that is one large switch. */
export function SwitchRow({ on, onSwitch, ...row }: SwitchRowProps): ReactElement {
  const { accent, outline } = useThemeColors();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={on}
      onPress={() => onSwitch(!on)}
      trailing={
        <View aria-hidden style={styles.picture}>
          <Switch
            value={on}
            {...(Platform.OS === 'web' && IN_BROWSER)}
            trackColor={{ true: accent, false: outline }}
            thumbColor={fixedColors.white}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
