import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/Words';
import { space } from '@/theme/scales';
import { TrainDisc } from './Marks';

/** Says in words what a filled or an outlined train means. */
export function MapKey({ reported, color }: { reported: boolean; color?: string }): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <View style={styles.key}>
      <TrainDisc reported={reported} color={color} />
      <Words preset="small" soft>
        {t(reported ? 'reported' : 'estimated')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
});
