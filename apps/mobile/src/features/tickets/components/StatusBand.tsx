import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { Words } from '@/components/Words';
import { serverNow } from '@/services/serverClock';
import { useCramped } from '@/theme/presets';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { filterOf, type JudgedTicket } from '../model/standing';
import { endText } from '../model/wording';
import { Countdown } from './Countdown';
import { STANDING_LOOKS } from './StandingPill';

/** The top of an open ticket, to be read at arm's length. Only a running ticket is solid teal. */
export function StatusBand({ judged }: { judged: JudgedTicket }): ReactElement {
  const { t } = useTranslation('tickets');
  const { button, onButton, tones } = useRoles();
  const preset = useCramped() ? 'subheading' : 'display';
  const { standing, caveat } = judged;
  const ended = filterOf(judged) === 'Expired';
  const running = standing === 'Active' && caveat !== 'maybeOver';
  const { ink, fill } = running
    ? { ink: onButton, fill: button[0] }
    : tones[ended ? 'danger' : 'warning'];

  return (
    <View style={[styles.band, { backgroundColor: fill }]}>
      <View style={styles.status}>
        <Glyph name={STANDING_LOOKS[standing].icon} size={20} color={ink} />
        <Words preset="bodyStrong" color={ink}>
          {ended ? t('show.notValid') : t(`standing.${standing}`)}
        </Words>
      </View>
      {standing !== 'Active' ? (
        <Words preset={preset} color={ink} centered>
          {t(`show.headline.${standing}`)}
        </Words>
      ) : (
        <Countdown judged={judged} preset={preset} color={ink} />
      )}
      <Words preset="caption" color={ink} centered figures>
        {standing === 'Ready' ? t('card.beforeBoarding') : endText(judged, serverNow())}
      </Words>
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
