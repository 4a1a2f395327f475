import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/scales';
import { TrainIcon } from './Markers';

/** Says in words what a filled or an outlined train means. */
export function MapLegend({
  reported,
  color,
}: {
  reported: boolean;
  color?: string;
}): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <View style={styles.key}>
      <TrainIcon reported={reported} color={color} />
      <Text preset="small" secondary>
        {t(reported ? 'reported' : 'estimated')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
});
