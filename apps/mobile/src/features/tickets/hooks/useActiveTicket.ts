import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { useThemeColors } from '@/theme/colors';
import { ticketAppearanceOf } from '../model/ticketAppearance';
import { ticketFilterOf, type TicketView } from '../model/ticketView';
import { useTicketViews } from './useTicketViews';

interface ActiveTicket {
  view: TicketView;
  /** How many of the account's own are Active. */
  count: number;
  label: string;
  icon: IconName;
  ink: string;
  fill: string;
}

/** The ticket that a conductor would be shown, and how a button that opens it looks. */
export function useActiveTicket(): ActiveTicket | null {
  const { t } = useTranslation('tickets');
  const { button, onButton, tones } = useThemeColors();
  const inUse =
    useTicketViews(({ views }) => views)?.filter((each) => ticketFilterOf(each) === 'Active') ?? [];
  const own = inUse.filter(({ otherAccount }) => !otherAccount);
  const active = own.filter(({ displayStatus }) => displayStatus === 'Active');
  const view = active[0] ?? own[0] ?? inUse[0];
  if (!view) return null;
  if (view.otherAccount)
    return {
      view,
      count: 0,
      label: t('bar.otherAccount'),
      icon: 'person-circle',
      ...tones.warning,
    };
  if (active.length === 0) return { view, count: 0, ...ticketAppearanceOf(view), ...tones.warning };
  const colors = view.warning ? tones.warning : { ink: onButton, fill: button[0] };
  return {
    view,
    count: active.length,
    label: t('bar.show', { count: active.length }),
    icon: 'qr-code',
    ...colors,
  };
}
