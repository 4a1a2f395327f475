import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/lib/times';
import { serverNow } from '@/storage/serverClock';
import { useIsNarrow } from '@/theme/typography';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { isCountingDown, appearanceOf } from '../model/ticketAppearance';
import { filterOf, type TicketView } from '../model/ticketView';
import { endText } from '../model/ticketText';
import { Countdown } from './Countdown';

/** The top of an open ticket, to be read at arm's length. Only a running ticket is solid teal. */
export function TicketStatusHeader({ view }: { view: TicketView }): ReactElement {
  const { t } = useTranslation('tickets');
  const { button, onButton, tones } = useThemeColors();
  const largeText = useIsNarrow();
  const preset = largeText ? 'subheading' : 'display';
  const { displayStatus, endsAt } = view;
  const { label, icon } = appearanceOf(view);
  const ended = filterOf(view) === 'Expired';
  const countingDown = isCountingDown(view);
  const { ink, fill } = countingDown
    ? { ink: onButton, fill: button[0] }
    : tones[ended ? 'danger' : 'warning'];
  const caption = (text: string): ReactElement => (
    <Text preset="caption" color={ink} centered tabular>
      {text}
    </Text>
  );

  return (
    <View style={[styles.band, { backgroundColor: fill }]}>
      <View style={styles.status}>
        {!largeText && <Icon name={icon} size={20} color={ink} />}
        <Text preset="bodyStrong" color={ink} centered>
          {ended ? t('show.notValid') : label}
        </Text>
      </View>
      {countingDown ? (
        <Countdown labelled view={view} preset={preset} color={ink} />
      ) : displayStatus === 'Active' ? (
        <Text preset={largeText ? preset : 'title'} color={ink} centered tabular>
          {t('span.until', { time: formatDateTime(endsAt, serverNow()) })}
        </Text>
      ) : (
        <Text preset={preset} color={ink} centered>
          {t(`show.headline.${displayStatus}`)}
        </Text>
      )}
      {displayStatus === 'Ready' && caption(t('card.beforeBoarding'))}
      {(countingDown || ended) && caption(endText(view, serverNow()))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    alignItems: 'center',
    padding: space.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
