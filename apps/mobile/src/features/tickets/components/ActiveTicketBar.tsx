import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import { serverNow } from '@/services/serverClock';
import { useCramped } from '@/theme/presets';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { useJudgedTickets } from '../hooks/useJudgedTickets';
import { openTicket } from '../links';
import { isRunning, lookOf } from '../model/look';
import { filterOf } from '../model/standing';
import { endText } from '../model/wording';
import { Countdown } from './Countdown';

/** Sits over the tab bar while a ticket is Active or being checked, and opens it in one tap. */
export function ActiveTicketBar(): ReactElement | null {
  const { t } = useTranslation('tickets');
  const { button, onButton, card, tones, shadowOverMap } = useRoles();
  const cramped = useCramped();
  const judged = useJudgedTickets((state) => state.judged) ?? [];
  const [first] = judged;
  if (!first || filterOf(first) !== 'Active') return null;

  const count = judged.filter(
    (each) => each.standing === 'Active' && isRunning(each) === isRunning(first),
  ).length;
  const active = first.standing === 'Active';
  const running = isRunning(first);
  const { ink, fill } =
    active && !first.caveat ? { ink: onButton, fill: button[0] } : tones.warning;
  return (
    <Touch
      accessibilityHint={cramped && active ? t('bar.show', { count }) : undefined}
      onPress={() => openTicket(first.ticket.id)}
      style={[styles.bar, { backgroundColor: fill, borderColor: card, boxShadow: shadowOverMap }]}
    >
      <Glyph name={active ? 'qr-code' : 'hourglass-outline'} color={ink} />
      <View style={styles.words}>
        <Words preset="captionStrong" color={ink}>
          {cramped || !active ? lookOf(first).label : t('bar.show', { count })}
        </Words>
        {!cramped && active && (
          <Words preset="caption" color={ink}>
            {running ? endText(first, serverNow()) : t('bar.unconfirmed')}
          </Words>
        )}
      </View>
      {running && (
        <Countdown judged={first} preset={cramped ? 'captionStrong' : 'subheading'} color={ink} />
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm - 2,
    // Parts it from an Active card's band, which scrolls under it in the same colour.
    borderWidth: 2,
    borderRadius: corner.button,
  },
  words: { flex: 1 },
});
