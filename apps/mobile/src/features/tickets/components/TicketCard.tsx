import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Panel } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import { serverNow } from '@/services/serverClock';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { Barcode } from '../barcode/Barcode';
import { useTicketWidth } from '../hooks/useTicketWidth';
import { openTicket } from '../links';
import { isRunning, lookOf } from '../model/look';
import { filterOf, type JudgedTicket } from '../model/standing';
import { cardCaption, nameText, notesOf } from '../model/wording';
import { CardStub, type CardStubProps } from './CardStub';
import { Countdown } from './Countdown';
import { TicketHeading } from './TicketHeading';
import { TicketNotes } from './TicketNotes';

interface TicketCardProps extends CardStubProps {
  /** The first Active card shows its barcode. */
  leading: boolean;
}

function RunningBand({ judged }: { judged: JudgedTicket }): ReactElement {
  const { button, onButton } = useRoles();
  const { icon, label } = lookOf(judged);
  return (
    <View style={[styles.band, { backgroundColor: button[0] }]}>
      <Glyph name={icon} size={20} color={onButton} />
      <Words preset="bodyStrong" color={onButton} style={styles.grow}>
        {label}
      </Words>
      <Countdown labelled judged={judged} preset="heading" color={onButton} />
    </View>
  );
}

export const TicketCard = memo(function TicketCard({
  leading,
  ...stub
}: TicketCardProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { accent } = useRoles();
  const width = useTicketWidth() - 2 * space.lg;
  const { judged, selected } = stub;
  const { ticket, standing } = judged;
  const look = lookOf(judged);
  const running = isRunning(judged);
  const ended = filterOf(judged) === 'Expired';
  const caption = cardCaption(judged, serverNow());
  const sample = ticket.sample ? t('sample') : '';
  const showsBarcode = !ended && (ticket.barcodeLost || (leading && standing === 'Active'));

  return (
    <Panel flush style={selected && { boxShadow: `0 0 0 2px ${accent}` }}>
      <Touch
        sentence={`${look.label}: ${nameText(ticket)}. ${caption}. ${sample}`}
        onPress={() => openTicket(ticket.id)}
      >
        {running && <RunningBand judged={judged} />}
        <View style={styles.face}>
          <TicketHeading
            ticket={ticket}
            badge={!running && <Pill {...look} />}
            caption={caption}
            faded={ended}
          />
          {ticket.sample && (
            <Words preset="small" soft>
              {sample}
            </Words>
          )}
        </View>
      </Touch>
      {(showsBarcode || notesOf(judged, serverNow()).length > 0) && (
        <View style={styles.middle}>
          {showsBarcode && (
            <Pressable accessible={false} tabIndex={-1} onPress={() => openTicket(ticket.id)}>
              <Barcode ticket={ticket} maxWidth={width} maxHeight={180} />
            </Pressable>
          )}
          <TicketNotes judged={judged} />
        </View>
      )}
      {(standing === 'Active' || standing === 'Ready') && <CardStub {...stub} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    marginBottom: -space.xs,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  grow: { flexGrow: 1 },
  face: { gap: space.xs, padding: space.lg, paddingBottom: space.md },
  middle: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
