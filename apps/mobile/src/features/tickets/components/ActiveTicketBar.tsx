import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { openTicket } from '@/lib/navigation';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { useIsNarrow } from '@/theme/typography';
import { useActiveTicket } from '../hooks/useActiveTicket';
import { ticketAppearanceOf } from '../model/ticketAppearance';
import { Countdown } from './Countdown';

const useBarHidden = create(() => false);

/** Hides the bar until the result is called, for a screen on which it would cover a barcode. */
export function hideActiveTicketBar(): () => void {
  useBarHidden.setState(true);
  return () => useBarHidden.setState(false);
}

/** Sits over the tab bar while a ticket is Active or being checked, and opens it in one tap. */
export function ActiveTicketBar(): ReactElement | null {
  const { t } = useTranslation('tickets');
  const { shadowOverMap } = useThemeColors();
  const narrow = useIsNarrow();
  const hidden = useBarHidden();
  const active = useActiveTicket();
  if (!active || hidden) return null;

  const { view, label, icon, ink, fill } = active;
  const shortLabel = view.otherAccount ? t('otherAccount.badge') : ticketAppearanceOf(view).label;
  return (
    <PressableScale
      accessibilityHint={narrow ? label : undefined}
      onPress={() => openTicket(view.ticket.id)}
      style={[styles.bar, { backgroundColor: fill, boxShadow: shadowOverMap }]}
    >
      <Icon name={icon} size={20} color={ink} />
      <Text preset="captionStrong" color={ink} style={styles.label}>
        {narrow ? shortLabel : label}
      </Text>
      {view.displayStatus === 'Active' && (
        <Countdown
          labelled={!narrow}
          view={view}
          preset={narrow ? 'captionStrong' : 'bodyStrong'}
          color={ink}
        />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.button,
  },
  label: { flex: 1 },
});
