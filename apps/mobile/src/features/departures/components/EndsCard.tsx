import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/Button';
import { Glyph, GlyphTile } from '@/components/Glyph';
import { Hairline, Panel } from '@/components/Panel';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import type { End } from '@/features/stations/model/myStations';
import { useCramped } from '@/theme/presets';
import { corner, space } from '@/theme/scales';

interface EndsCardProps {
  names: Record<End, string | undefined>;
  onPick: (end: End) => void;
  onSwap: () => void;
}

/** The lead card: From, an optional To, and the button that turns the journey round. */
export function EndsCard({ names, onPick, onSwap }: EndsCardProps): ReactElement {
  const { t } = useTranslation('departures');
  const cramped = useCramped();
  const swappable = Boolean(names.from && names.to);
  const row = (end: End): ReactElement => {
    const station = names[end] ?? t(end === 'from' ? 'ends.unset' : 'ends.anywhere');
    return (
      <Touch
        aria-label={t('ends.spoken', { end: t(`ends.${end}`), station })}
        onPress={() => onPick(end)}
        style={styles.end}
      >
        {!cramped && <GlyphTile name={end === 'from' ? 'train' : 'flag'} size={36} />}
        <View style={styles.fill}>
          <Words preset="small" soft>
            {t(`ends.${end}`)}
          </Words>
          <Words preset={names[end] ? 'subheading' : 'body'} soft={!names[end]}>
            {station}
          </Words>
        </View>
        {!cramped && !swappable && <Glyph name="chevron-forward" size={18} />}
      </Touch>
    );
  };
  return (
    <Panel flush style={styles.card}>
      <View style={styles.fill}>
        {row('from')}
        <Hairline />
        {row('to')}
      </View>
      {swappable && (
        <GlyphButton
          icon="swap-vertical"
          label={t('ends.swap')}
          onPress={onSwap}
          style={styles.swap}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.lead,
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
