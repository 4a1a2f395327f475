import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { serverNow } from '@/services/serverClock';
import type { JudgedTicket } from '../model/standing';
import { notesOf } from '../model/wording';

export function TicketNotes({ judged }: { judged: JudgedTicket }): ReactElement[] {
  return notesOf(judged, serverNow()).map(({ tone, text }) => (
    <Notice key={text} tone={tone} icon="alert-circle" text={text} />
  ));
}
