import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Touch } from '@/components/Touch';
import { Words } from '@/components/Words';
import { useCramped } from '@/theme/presets';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { useJudgedTickets } from '../hooks/useJudgedTickets';
import { openTicket } from '../links';
import { filterOf } from '../model/standing';
import { routeText } from '../model/wording';
import { Countdown } from './Countdown';

/** Sits over the tab bar while a ticket is Active or being checked, and opens it in one tap. */
export function ActiveTicketBar(): ReactElement | null {
  const { t } = useTranslation('tickets');
  const { button, onButton, tones, shadowOverMap } = useRoles();
  const cramped = useCramped();
  const judged = useJudgedTickets((state) => state.judged) ?? [];
  const [first] = judged;
  if (!first || filterOf(first) !== 'Active') return null;

  const count = judged.filter(({ standing }) => standing === 'Active').length;
  const active = first.standing === 'Active';
  const { ink, fill } =
    active && !first.caveat ? { ink: onButton, fill: button[0] } : tones.warning;
  const title = active ? t('bar.show', { count }) : t('standing.Checking');
  return (
    <Touch
      onPress={() => openTicket(first.ticket.id)}
      style={[styles.bar, { backgroundColor: fill, boxShadow: shadowOverMap }]}
    >
      <Glyph name={active ? 'qr-code' : 'hourglass-outline'} color={ink} />
      <View style={styles.words}>
        <Words preset="captionStrong" color={ink}>
          {active && cramped ? t('standing.Active') : title}
        </Words>
        {!cramped && (
          <Words preset="caption" color={ink} numberOfLines={1}>
            {routeText(first.ticket)}
          </Words>
        )}
      </View>
      {active && (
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
    paddingVertical: space.sm,
    borderRadius: corner.button,
  },
  words: { flex: 1 },
});
