import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Words } from '@/components/Words';
import { momentText } from '@/features/departures/model/times';
import { serverNow } from '@/services/serverClock';
import { useCramped } from '@/theme/presets';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { isRunning, lookOf } from '../model/look';
import { filterOf, type JudgedTicket } from '../model/standing';
import { endText } from '../model/wording';
import { Countdown } from './Countdown';

/** The top of an open ticket, to be read at arm's length. Only a running ticket is solid teal. */
export function StatusBand({ judged }: { judged: JudgedTicket }): ReactElement {
  const { t } = useTranslation('tickets');
  const { button, onButton, tones } = useRoles();
  const cramped = useCramped();
  const preset = cramped ? 'subheading' : 'display';
  const { standing, endsAt } = judged;
  const { label, icon } = lookOf(judged);
  const ended = filterOf(judged) === 'Expired';
  const running = isRunning(judged);
  const { ink, fill } = running
    ? { ink: onButton, fill: button[0] }
    : tones[ended ? 'danger' : 'warning'];
  const caption = (text: string): ReactElement => (
    <Words preset="caption" color={ink} centered figures>
      {text}
    </Words>
  );

  return (
    <View style={[styles.band, { backgroundColor: fill }]}>
      <View style={styles.status}>
        {!cramped && <Glyph name={icon} size={20} color={ink} />}
        <Words preset="bodyStrong" color={ink} centered>
          {ended ? t('show.notValid') : label}
        </Words>
      </View>
      {running ? (
        <Countdown labelled judged={judged} preset={preset} color={ink} />
      ) : standing === 'Active' ? (
        <Words preset={cramped ? preset : 'title'} color={ink} centered figures>
          {t('span.until', { time: momentText(endsAt, serverNow()) })}
        </Words>
      ) : (
        <Words preset={preset} color={ink} centered>
          {t(`show.headline.${standing}`)}
        </Words>
      )}
      {standing === 'Ready' && caption(t('card.beforeBoarding'))}
      {(running || ended) && caption(endText(judged, serverNow()))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    alignItems: 'center',
    padding: space.lg,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
