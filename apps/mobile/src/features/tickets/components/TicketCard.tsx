import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { joinWithCommas } from '@/lib/labels';
import { serverNow } from '@/storage/serverClock';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { Barcode } from '../barcode/Barcode';
import { useTicketWidth } from '../hooks/useTicketWidth';
import { openTicket } from '@/lib/navigation';
import { ticketAppearanceOf } from '../model/ticketAppearance';
import { ticketFilterOf, type TicketView } from '../model/ticketView';
import { cardCaption, ticketNameText, ticketNotesOf } from '../model/ticketText';
import { TicketCardActions, type TicketCardActionsProps } from './TicketCardActions';
import { Countdown } from './Countdown';
import { TicketHeading } from './TicketHeading';
import { TicketNotes } from './TicketNotes';

interface TicketCardProps extends TicketCardActionsProps {
  /** The first Active card shows its barcode. */
  isFirst: boolean;
  /** For a stack of rides, such as "7 of 10 left". */
  ridesLeft?: string;
  /** The ride whose notes a stack shows. */
  notesView: TicketView;
}

function CountdownHeader({ view }: { view: TicketView }): ReactElement {
  const { button, onButton } = useThemeColors();
  const { icon, label } = ticketAppearanceOf(view);
  return (
    <View style={[styles.header, { backgroundColor: button[0] }]}>
      <Icon name={icon} size={20} color={onButton} />
      <Text preset="bodyStrong" color={onButton} style={styles.grow}>
        {label}
      </Text>
      <Countdown labelled view={view} preset="heading" color={onButton} />
    </View>
  );
}

export const TicketCard = memo(function TicketCard({
  isFirst,
  ridesLeft,
  notesView,
  ...actionProps
}: TicketCardProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { accent } = useThemeColors();
  const width = useTicketWidth() - 2 * space.lg;
  const { view, selected } = actionProps;
  const { ticket, displayStatus } = view;
  const appearance = ticketAppearanceOf(view);
  const countingDown = displayStatus === 'Active';
  const ended = ticketFilterOf(view) === 'Expired';
  const caption = cardCaption(view, serverNow());
  const sample = ticket.sample ? t('sample') : '';
  const showsBarcode =
    !ended && (ticket.barcodeLost || ticket.barcodeUnavailable || (isFirst && countingDown));
  const owner = view.otherAccount && t('otherAccount.badge');

  return (
    <Card flush style={selected && { boxShadow: `0 0 0 2px ${accent}` }}>
      <PressableScale
        spokenLabel={`${appearance.label}: ${joinWithCommas(ridesLeft, ticketNameText(ticket), owner)}. ${caption}. ${sample}`}
        onPress={() => openTicket(ticket.id)}
      >
        {countingDown && <CountdownHeader view={view} />}
        <View style={styles.body}>
          <TicketHeading
            ticket={ticket}
            badge={
              <>
                {!countingDown && <Pill {...appearance} />}
                {ridesLeft && <Pill tone="accent" label={ridesLeft} />}
                {owner && <Pill icon="person-circle" label={owner} />}
              </>
            }
            caption={caption}
            faded={ended}
          />
          {ticket.sample && (
            <Text preset="small" secondary>
              {sample}
            </Text>
          )}
        </View>
      </PressableScale>
      {(showsBarcode || ticketNotesOf(notesView, serverNow()).length > 0) && (
        <View style={styles.middle}>
          {showsBarcode && (
            <Pressable accessible={false} tabIndex={-1} onPress={() => openTicket(ticket.id)}>
              <Barcode ticket={ticket} maxWidth={width} maxHeight={180} />
            </Pressable>
          )}
          <TicketNotes view={notesView} />
        </View>
      )}
      {(displayStatus !== 'Checking' || view.otherAccount) && (
        <TicketCardActions {...actionProps} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    marginBottom: -space.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  grow: { flexGrow: 1 },
  body: { gap: space.xs, padding: space.lg, paddingBottom: space.md },
  middle: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
