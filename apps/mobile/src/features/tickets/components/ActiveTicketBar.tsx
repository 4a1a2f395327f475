import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { serverNow } from '@/storage/serverClock';
import { useIsNarrow } from '@/theme/typography';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { useTicketViews } from '../hooks/useTicketViews';
import { openTicket } from '@/lib/navigation';
import { isCountingDown, appearanceOf } from '../model/ticketAppearance';
import { filterOf } from '../model/ticketView';
import { endText } from '../model/ticketText';
import { Countdown } from './Countdown';

/** Sits over the tab bar while a ticket is Active or being checked, and opens it in one tap. */
export function ActiveTicketBar(): ReactElement | null {
  const { t } = useTranslation('tickets');
  const { button, onButton, card, tones, shadowOverMap } = useThemeColors();
  const largeText = useIsNarrow();
  const views = useTicketViews((state) => state.views) ?? [];
  const [first] = views;
  if (!first || filterOf(first) !== 'Active') return null;

  const count = views.filter(
    (each) => each.displayStatus === 'Active' && isCountingDown(each) === isCountingDown(first),
  ).length;
  const active = first.displayStatus === 'Active';
  const countingDown = isCountingDown(first);
  const { ink, fill } =
    active && !first.warning ? { ink: onButton, fill: button[0] } : tones.warning;
  return (
    <PressableScale
      accessibilityHint={largeText && active ? t('bar.show', { count }) : undefined}
      onPress={() => openTicket(first.ticket.id)}
      style={[styles.bar, { backgroundColor: fill, borderColor: card, boxShadow: shadowOverMap }]}
    >
      <Icon name={active ? 'qr-code' : 'hourglass-outline'} color={ink} />
      <View style={styles.words}>
        <Text preset="captionStrong" color={ink}>
          {largeText || !active ? appearanceOf(first).label : t('bar.show', { count })}
        </Text>
        {!largeText && active && (
          <Text preset="caption" color={ink}>
            {countingDown ? endText(first, serverNow()) : t('bar.unconfirmed')}
          </Text>
        )}
      </View>
      {countingDown && (
        <Countdown view={first} preset={largeText ? 'captionStrong' : 'subheading'} color={ink} />
      )}
    </PressableScale>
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
    borderRadius: radii.button,
  },
  words: { flex: 1 },
});
