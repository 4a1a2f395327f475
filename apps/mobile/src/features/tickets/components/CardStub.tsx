import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, GlyphButton } from '@/components/Button';
import { Glyph } from '@/components/Glyph';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import { useCramped } from '@/theme/presets';
import { useRoles } from '@/theme/roles';
import { space } from '@/theme/scales';
import { openActivation } from '../links';
import type { JudgedTicket } from '../model/standing';
import { nameText } from '../model/wording';
import { Perforation } from './Perforation';

export interface CardStubProps {
  judged: JudgedTicket;
  selected: boolean;
  /** Some ticket is selected, so the one Activate on screen is the selection's. */
  selecting: boolean;
  offline: boolean;
  onToggle: (id: string) => void;
  onWallet: (id: string) => void;
}

/** The foot of an Active or Ready card: what can be done with the ticket. */
export function CardStub(props: CardStubProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { accent } = useRoles();
  const cramped = useCramped();
  const { judged, selected, selecting } = props;
  const { ticket } = judged;
  const ready = judged.standing === 'Ready';
  return (
    <>
      <Perforation />
      <View style={styles.stub}>
        {ready ? (
          <Touch
            role="checkbox"
            aria-checked={selected}
            aria-label={t('card.selectThis', { ticket: nameText(ticket) })}
            onPress={() => props.onToggle(ticket.id)}
            style={styles.select}
          >
            <Glyph name={selected ? 'checkbox' : 'square-outline'} size={24} color={accent} />
            <Words preset="captionStrong">{t('card.select')}</Words>
          </Touch>
        ) : (
          <Words preset="caption" soft figures style={styles.number}>
            {t('show.number', { id: ticket.operatorTicketId })}
          </Words>
        )}
        {!(ready && selecting) && (
          <GlyphButton
            icon="wallet-outline"
            label={t('wallet.add')}
            onPress={() => props.onWallet(ticket.id)}
          />
        )}
        {ready && !selecting && (
          <Button
            compact
            label={t('card.activate')}
            disabled={props.offline}
            onPress={() => openActivation([ticket.id])}
            style={cramped && styles.whole}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stub: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  select: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
  },
  whole: { width: '100%' },
  number: { flex: 1 },
});
