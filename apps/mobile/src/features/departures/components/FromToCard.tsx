import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Divider, Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { TripEnd } from '@/storage/myStations';
import { useIsNarrow } from '@/theme/typography';
import { radii, space } from '@/theme/scales';

interface FromToCardProps {
  names: Record<TripEnd, string | undefined>;
  onPick: (end: TripEnd) => void;
  onSwap: () => void;
}

/** The lead card: From, an optional To, and the button that turns the journey round. */
export function FromToCard({ names, onPick, onSwap }: FromToCardProps): ReactElement {
  const { t } = useTranslation('departures');
  const narrow = useIsNarrow();
  const swappable = Boolean(names.from && names.to);
  const row = (end: TripEnd): ReactElement => {
    const station = names[end] ?? t(end === 'from' ? 'ends.unset' : 'ends.anywhere');
    return (
      <PressableScale
        aria-label={t('ends.spoken', { end: t(`ends.${end}`), station })}
        onPress={() => onPick(end)}
        style={styles.end}
      >
        {!narrow && <IconTile name={end === 'from' ? 'train' : 'flag'} size={36} />}
        <View style={styles.fill}>
          <Text preset="small" secondary>
            {t(`ends.${end}`)}
          </Text>
          <Text preset={names[end] ? 'subheading' : 'body'} secondary={!names[end]}>
            {station}
          </Text>
        </View>
        {!narrow && !swappable && <Icon name="chevron-forward" size={18} />}
      </PressableScale>
    );
  };
  return (
    <Card flush style={styles.card}>
      <View style={styles.fill}>
        {row('from')}
        <Divider />
        {row('to')}
      </View>
      {swappable && (
        <IconButton
          icon="swap-vertical"
          label={t('ends.swap')}
          onPress={onSwap}
          style={styles.swap}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.lead,
    paddingVertical: space.xs,
  },
  fill: { flex: 1 },
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
  swap: { marginLeft: -space.sm, marginRight: space.sm },
});
