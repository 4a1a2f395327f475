import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { joinWithDots } from '@/lib/labels';
import { serverNow } from '@/storage/serverClock';
import { useIsNarrow } from '@/theme/typography';
import { space } from '@/theme/scales';
import { Barcode } from '../barcode/Barcode';
import { useTicketWidth } from '../hooks/useTicketWidth';
import { ticketFilterOf, type TicketView } from '../model/ticketView';
import { directionText, ticketEndText, productText, ticketTimeText } from '../model/ticketText';
import { Perforation } from './Perforation';
import { TicketStatusHeader } from './TicketStatusHeader';

/** The share of the screen's height that a square barcode may take. */
const BARCODE_HEIGHT_RATIO = 0.38;

interface FullTicketProps {
  view: TicketView;
  /** A ticket that is not valid for travel keeps its barcode behind a button until this is set. */
  revealed: boolean;
  onReveal: () => void;
}

/** All that a conductor looks at. */
export function FullTicket({ view, revealed, onReveal }: FullTicketProps): ReactElement {
  const { t } = useTranslation('tickets');
  const narrow = useIsNarrow();
  const maxWidth = useTicketWidth() - 2 * space.sm;
  const maxHeight = useWindowDimensions().height * BARCODE_HEIGHT_RATIO;

  const { ticket } = view;
  const details = [
    t('show.number', { id: ticket.operatorTicketId }),
    ticket.activatedAt &&
      t('show.activated', { time: ticketTimeText(ticket.activatedAt, serverNow()) }),
    ticketFilterOf(view) === 'Ready' && ticketEndText(view, serverNow()),
  ].filter((detail) => typeof detail === 'string');

  return (
    <Card flush>
      <TicketStatusHeader view={view} />
      <View style={styles.code}>
        {ticketFilterOf(view) === 'Active' || revealed ? (
          <Barcode ticket={ticket} maxWidth={maxWidth} maxHeight={maxHeight} />
        ) : (
          <Button kind="plain" label={t('barcode.reveal')} onPress={onReveal} />
        )}
        {ticket.sample && (
          <Text preset="captionStrong" centered>
            {t('sample')}
          </Text>
        )}
      </View>
      <Perforation />
      <View style={styles.facts}>
        <View style={[styles.stations, !narrow && styles.sideBySide]}>
          {(['origin', 'destination'] as const).map((end) => (
            <View key={end} accessible style={!narrow && styles.half}>
              <Text preset="caption" secondary>
                {t(`show.${end}`)}
              </Text>
              <Text preset="subheading">{ticket[end]}</Text>
            </View>
          ))}
        </View>
        <View>
          <Text preset="bodyStrong">
            {joinWithDots(productText(ticket), directionText(ticket))}
          </Text>
          <View style={styles.details}>
            {details.map((detail) => (
              <Text key={detail} preset="caption" secondary tabular>
                {detail}
              </Text>
            ))}
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { gap: space.xs, paddingHorizontal: space.sm, paddingVertical: space.md },
  facts: { gap: space.md, padding: space.lg },
  stations: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  half: { flex: 1 },
});
