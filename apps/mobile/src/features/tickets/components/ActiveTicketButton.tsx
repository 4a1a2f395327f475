import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { TicketShortcutProps } from '@/components/ui/TicketShortcut';
import { openTicket } from '@/lib/navigation';
import { radii } from '@/theme/scales';
import { useActiveTicket } from '../hooks/useActiveTicket';

/** Opens the Active ticket from a title row, where the bar is not in view. */
export function ActiveTicketButton({ onOpen }: TicketShortcutProps): ReactElement | null {
  const { t } = useTranslation('tickets');
  const active = useActiveTicket();
  if (!active) return null;
  const { view, count, label, icon, ink, fill } = active;

  function open(): void {
    Keyboard.dismiss();
    onOpen?.();
    openTicket(view.ticket.id);
  }

  return (
    <PressableScale
      aria-label={count > 0 ? label : t('bar.showUnconfirmed', { status: label })}
      onPress={open}
      style={[styles.button, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={20} color={ink} />
      <Text preset="captionStrong" color={ink} maxFontSizeMultiplier={1} style={styles.label}>
        {t(count > 1 ? 'title' : 'show.title')}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { width: 48, alignItems: 'center', borderRadius: radii.sm },
  // It keeps one size, like a tab's label, so that large text leaves room for the title.
  label: { fontSize: 11, lineHeight: 14 },
});
