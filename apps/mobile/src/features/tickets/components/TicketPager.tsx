import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/Button';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';

/** More dots than this would not fit a small phone, and could not be counted at a glance. */
const MOST_DOTS = 8;

interface TicketPagerProps {
  /** Counted from 1. */
  place: number;
  count: number;
  turn: (step: number) => void;
  /** Stands in place of the dots. */
  children?: ReactNode;
}

/** Steps through tickets, within reach of the thumb that holds the phone out to a conductor. */
export function TicketPager({ place, count, turn, children }: TicketPagerProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { accent, outline } = useRoles();
  return (
    <View style={styles.pager}>
      <GlyphButton
        raised
        icon="arrow-back"
        label={t('show.previous')}
        disabled={place === 1}
        onPress={() => turn(-1)}
      />
      <View style={styles.middle}>
        {children || (
          <View aria-hidden style={styles.dots}>
            {Array.from({ length: count <= MOST_DOTS ? count : 0 }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.dot,
                  index + 1 === place
                    ? [styles.current, { backgroundColor: accent }]
                    : { backgroundColor: outline },
                ]}
              />
            ))}
          </View>
        )}
      </View>
      <GlyphButton
        raised
        icon="arrow-forward"
        label={t('show.next')}
        disabled={place === count}
        onPress={() => turn(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  middle: { flex: 1 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  dot: { width: space.sm, height: space.sm, borderRadius: corner.pill },
  current: { width: space.xl },
});
