import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button, GlyphButton } from '@/components/Button';
import { Glyph } from '@/components/Glyph';
import { Hairline, Panel } from '@/components/Panel';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import { serverNow } from '@/services/serverClock';
import { useRoles } from '@/theme/roles';
import { space } from '@/theme/scales';
import { Barcode } from '../barcode/Barcode';
import { useTicketWidth } from '../hooks/useTicketWidth';
import { openActivation, openTicket } from '../links';
import { filterOf, type JudgedTicket } from '../model/standing';
import { endText, notesOf, productText, routeText } from '../model/wording';
import { Countdown } from './Countdown';
import { StandingPill } from './StandingPill';
import { TicketHeading } from './TicketHeading';
import { TicketNotes } from './TicketNotes';

interface TicketCardProps {
  judged: JudgedTicket;
  /** The first Active card shows its barcode. */
  leading: boolean;
  selected: boolean;
  offline: boolean;
  onToggle: (id: string) => void;
  onWallet: (id: string) => void;
}

export const TicketCard = memo(function TicketCard({
  judged,
  leading,
  selected,
  offline,
  onToggle,
  onWallet,
}: TicketCardProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { accent, card } = useRoles();
  const width = useTicketWidth() - 2 * space.xl;
  const { ticket, standing } = judged;
  const name = `${productText(ticket)}, ${routeText(ticket)}`;
  const end = endText(judged, serverNow());
  const caption = standing === 'Ready' ? `${t('card.beforeBoarding')} · ${end}` : end;
  const sample = ticket.sample ? t('sample') : '';
  const showsBarcode =
    filterOf(judged) !== 'Expired' && (ticket.barcodeLost || (leading && standing === 'Active'));
  const wallet = (
    <GlyphButton
      icon="wallet-outline"
      label={t('wallet.add')}
      onPress={() => onWallet(ticket.id)}
    />
  );

  return (
    <Panel flush style={[styles.card, { borderColor: selected ? accent : card }]}>
      <Touch
        sentence={`${t(`standing.${standing}`)}: ${name}. ${caption}. ${sample}`}
        onPress={() => openTicket(ticket.id)}
        style={styles.face}
      >
        <TicketHeading
          ticket={ticket}
          badge={<StandingPill standing={standing} />}
          caption={caption}
        />
        {ticket.sample && (
          <Words preset="small" soft>
            {sample}
          </Words>
        )}
      </Touch>
      {(showsBarcode || notesOf(judged, serverNow()).length > 0) && (
        <View style={styles.middle}>
          <TicketNotes judged={judged} />
          {showsBarcode && (
            <Pressable accessible={false} tabIndex={-1} onPress={() => openTicket(ticket.id)}>
              <Barcode ticket={ticket} maxWidth={width} maxHeight={180} />
            </Pressable>
          )}
        </View>
      )}
      {(standing === 'Active' || standing === 'Ready') && <Hairline />}
      {standing === 'Active' && (
        <View style={styles.foot}>
          <View style={styles.start}>
            <Countdown judged={judged} preset="title" color={accent} />
          </View>
          {wallet}
        </View>
      )}
      {standing === 'Ready' && (
        <View style={styles.foot}>
          <Touch
            role="checkbox"
            aria-checked={selected}
            aria-label={t('card.selectThis', { ticket: name })}
            onPress={() => onToggle(ticket.id)}
            style={styles.start}
          >
            <Glyph name={selected ? 'checkbox' : 'square-outline'} size={24} color={accent} />
            <Words preset="captionStrong">{t('card.select')}</Words>
          </Touch>
          {wallet}
          <Button
            compact
            label={t('card.activate')}
            disabled={offline}
            onPress={() => openActivation([ticket.id])}
          />
        </View>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
  face: { gap: space.xs, padding: space.lg, paddingBottom: space.md },
  middle: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  start: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
  },
});
