import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { openStationPicker } from '@/lib/navigation';
import type { TripEnd } from '@/storage/myStations';
import { swapFromTo } from '@/storage/useMyStations';
import { radii, space } from '@/theme/scales';
import { useIsNarrow } from '@/theme/typography';

function StationButton({ end, name }: { end: TripEnd; name: string | undefined }): ReactElement {
  const { t } = useTranslation('departures');
  const narrow = useIsNarrow();
  const station = name ?? t(end === 'from' ? 'ends.unset' : 'ends.anywhere');
  return (
    <PressableScale
      aria-label={t('ends.spoken', { end: t(`ends.${end}`), station })}
      onPress={() => openStationPicker(end)}
      style={styles.station}
    >
      {!narrow && (
        <Text preset="small" secondary>
          {t(`ends.${end}`)}
        </Text>
      )}
      <Text preset={name ? 'captionStrong' : 'caption'} secondary={!name}>
        {station}
      </Text>
    </PressableScale>
  );
}

interface FromToBarProps {
  from: string | undefined;
  to: string | undefined;
  /** The button that saves the trip. */
  children: ReactNode;
}

/** From, an optional To and the swap, on one line. Large text puts each station on its own. */
export function FromToBar({ from, to, children }: FromToBarProps): ReactElement {
  const { t } = useTranslation('departures');
  const narrow = useIsNarrow();
  const start = (
    <>
      <StationButton end="from" name={from} />
      {from && to ? (
        <IconButton
          icon={narrow ? 'swap-vertical' : 'swap-horizontal'}
          label={t('ends.swap')}
          onPress={swapFromTo}
        />
      ) : (
        <View style={styles.arrow}>
          <Icon name={narrow ? 'arrow-down' : 'arrow-forward'} size={18} />
        </View>
      )}
    </>
  );
  const end = (
    <>
      <StationButton end="to" name={to} />
      {children}
    </>
  );
  return narrow ? (
    <Card flush style={styles.card}>
      <View style={styles.line}>{start}</View>
      <View style={styles.line}>{end}</View>
    </Card>
  ) : (
    <Card flush style={[styles.card, styles.line]}>
      {start}
      {end}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.button, paddingLeft: space.lg, paddingRight: space.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  station: { flexGrow: 1, flexShrink: 1, minHeight: 48 },
  arrow: { paddingHorizontal: space.md },
});
