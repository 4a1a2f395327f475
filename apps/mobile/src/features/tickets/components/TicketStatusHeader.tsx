import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { serverNow } from '@/storage/serverClock';
import { useIsNarrow } from '@/theme/typography';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { ticketAppearanceOf } from '../model/ticketAppearance';
import { canActivate, ticketFilterOf, type TicketView } from '../model/ticketView';
import { ticketEndText, validFromText } from '../model/ticketText';
import { Countdown } from './Countdown';

/** The top of an open ticket, to be read at arm's length. Only an Active ticket is solid teal. */
export function TicketStatusHeader({ view }: { view: TicketView }): ReactElement {
  const { t } = useTranslation('tickets');
  const { button, onButton, tones } = useThemeColors();
  const narrow = useIsNarrow();
  const preset = narrow ? 'subheading' : 'display';
  const { displayStatus, warning } = view;
  const { label, icon } = ticketAppearanceOf(view);
  const ended = ticketFilterOf(view) === 'Expired';
  const certainlyEnded = ended && warning !== 'endUnconfirmed';
  const countingDown = displayStatus === 'Active';
  const { ink, fill } = countingDown
    ? { ink: onButton, fill: button[0] }
    : tones[certainlyEnded ? 'danger' : 'warning'];
  const caption = (text: string): ReactElement => (
    <Text preset="caption" color={ink} centered tabular>
      {text}
    </Text>
  );

  return (
    <View style={[styles.header, { backgroundColor: fill }]}>
      <View style={styles.status}>
        {!narrow && <Icon name={icon} size={20} color={ink} />}
        <Text preset="bodyStrong" color={ink} centered>
          {ended ? t(certainlyEnded ? 'show.notValid' : 'show.timeUnconfirmed') : label}
        </Text>
      </View>
      {countingDown ? (
        <Countdown labelled view={view} preset={preset} color={ink} />
      ) : (
        <Text preset={preset} color={ink} centered>
          {t(`show.headline.${displayStatus}`)}
        </Text>
      )}
      {canActivate(view) && caption(t('card.beforeBoarding'))}
      {displayStatus === 'Upcoming' && caption(validFromText(view.ticket, serverNow()))}
      {(countingDown || ended) && caption(ticketEndText(view, serverNow()))}
      {view.otherAccount && caption(t('bar.otherAccount'))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    padding: space.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
