import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';

/** More dots than this would not fit a small phone, and could not be counted at a glance. */
const MAX_DOTS = 8;

interface TicketPagerProps {
  /** Counted from 1. */
  position: number;
  count: number;
  onPage: (step: number) => void;
  /** Stands in place of the dots. */
  children?: ReactNode;
}

/** Steps through tickets, within reach of the thumb that holds the phone out to a conductor. */
export function TicketPager({ position, count, onPage, children }: TicketPagerProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { accent, outline } = useThemeColors();
  return (
    <View style={styles.pager}>
      <IconButton
        raised
        icon="arrow-back"
        label={t('show.previous')}
        disabled={position === 1}
        onPress={() => onPage(-1)}
      />
      <View style={styles.middle}>
        {children || (
          <View aria-hidden style={styles.dots}>
            {Array.from({ length: count <= MAX_DOTS ? count : 0 }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.dot,
                  index + 1 === position
                    ? [styles.current, { backgroundColor: accent }]
                    : { backgroundColor: outline },
                ]}
              />
            ))}
          </View>
        )}
      </View>
      <IconButton
        raised
        icon="arrow-forward"
        label={t('show.next')}
        disabled={position === count}
        onPress={() => onPage(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  middle: { flex: 1 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  dot: { width: space.sm, height: space.sm, borderRadius: radii.pill },
  current: { width: space.xl },
});
