import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { serverNow } from '@/storage/serverClock';
import type { TicketView } from '../model/ticketView';
import { ticketNotesOf } from '../model/ticketText';

export function TicketNotes({ view }: { view: TicketView }): ReactElement[] {
  return ticketNotesOf(view, serverNow()).map(({ tone, text }) => (
    <Notice key={text} tone={tone} icon="alert-circle" text={text} />
  ));
}
