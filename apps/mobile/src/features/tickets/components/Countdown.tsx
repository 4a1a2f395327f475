import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useServerNow } from '@/storage/serverClock';
import type { TextPreset } from '@/theme/typography';
import { space } from '@/theme/scales';
import type { TicketView } from '../model/ticketView';
import { ticketCountdownOf } from '../model/ticketText';

interface CountdownProps {
  view: TicketView;
  preset: TextPreset;
  color: string;
  /** Says "left", so that 2:44:56 is not taken for the time of day. */
  labelled?: boolean;
}

/** The only part of a ticket that is drawn again each second. */
export function Countdown({ view, preset, color, labelled }: CountdownProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { text, spoken } = ticketCountdownOf(view, useServerNow(1000));
  return (
    <View style={styles.line}>
      <Text role="timer" aria-label={spoken} preset={preset} color={color} tabular>
        {text}
      </Text>
      {labelled && (
        <Text aria-hidden preset="captionStrong" color={color}>
          {t('duration.leftLabel')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
});
