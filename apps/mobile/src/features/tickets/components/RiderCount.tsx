import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/scales';
import type { RideCountChoice } from '../hooks/useActivation';

/** Asks how many riders a stack of rides is activated for. */
export function RiderCount({ stack, count, setCount }: RideCountChoice): ReactElement {
  const { t } = useTranslation('tickets');
  const { product, riders } = stack.views[0]!.ticket;
  const left = stack.views.length - count;
  return (
    <Card style={styles.card}>
      <View style={styles.question}>
        <Text preset="bodyStrong">{t('activate.howMany')}</Text>
        <Text preset="caption" secondary>
          {t('activate.leftAfter', { product, count: left })}
        </Text>
      </View>
      <View style={styles.stepper}>
        <IconButton
          raised
          icon="remove"
          label={t('activate.fewer')}
          disabled={count === 1}
          onPress={() => setCount(count - 1)}
        />
        <Text preset="heading" tabular centered aria-live="polite" style={styles.count}>
          {count * riders}
        </Text>
        <IconButton
          raised
          icon="add"
          label={t('activate.more')}
          disabled={left === 0}
          onPress={() => setCount(count + 1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  question: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: 40 },
});
