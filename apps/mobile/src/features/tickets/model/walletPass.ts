import { ticketFilterOf, type TicketView } from './ticketView';

/** What a pass made now would show. A pass that shows anything else is out of date. */
export function passStateOf(view: TicketView): string {
  const status = ticketFilterOf(view) === 'Expired' ? view.displayStatus : view.ticket.status;
  return `${status} ${view.endsMs}`;
}

/** `shared` went to the share sheet, which the rider may have cancelled. Null if none was made. */
export function walletStatusOf(view: TicketView): 'sent' | 'shared' | 'outdated' | null {
  const { walletAdded, walletPass } = view.ticket;
  if (!walletAdded) return null;
  if (walletPass?.state !== passStateOf(view)) return 'outdated';
  return walletPass.method === 'link' ? 'sent' : 'shared';
}
