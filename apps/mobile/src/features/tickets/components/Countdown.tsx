import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/Words';
import { useServerNow } from '@/services/serverClock';
import type { Preset } from '@/theme/presets';
import { space } from '@/theme/scales';
import type { JudgedTicket } from '../model/standing';
import { countdownOf } from '../model/wording';

interface CountdownProps {
  judged: JudgedTicket;
  preset: Preset;
  color: string;
  /** Says "left", so that 2:44:56 is not taken for the time of day. */
  labelled?: boolean;
}

/** The only part of a ticket that is drawn again each second. */
export function Countdown({ judged, preset, color, labelled }: CountdownProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { text, spoken } = countdownOf(judged, useServerNow(1000));
  return (
    <View style={styles.line}>
      <Words role="timer" aria-label={spoken} preset={preset} color={color} figures>
        {text}
      </Words>
      {labelled && (
        <Words aria-hidden preset="captionStrong" color={color}>
          {t('span.leftLabel')}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
});
