import { passLinkReply } from '@rail/shared/calls/tickets';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { ask, send } from '@/services/backend';
import { handOverPass } from '@/services/passFile';
import { SERVER_URL } from '@/services/serverAddress';
import type { HeldTicket } from '../model/heldTicket';
import { ticketStore } from '../storedTickets';

const ROUTES = {
  async file(id: string): Promise<void> {
    const url = `/v1/tickets/${id}/pass`;
    const { data } = await send({ url, signedIn: true, responseType: 'arraybuffer' });
    await handOverPass(new Uint8Array(data));
  },
  /** Safari adds a pass by itself. The link serves this one pass, briefly, with no token. */
  async safari(id: string): Promise<void> {
    const url = `/v1/tickets/${id}/pass-link`;
    const { path } = await ask(passLinkReply, { method: 'POST', url, signedIn: true });
    await Linking.openURL(SERVER_URL + path);
  },
};

export function useWalletPass(
  ticket: HeldTicket,
): UseMutationResult<void, Error, keyof typeof ROUTES> {
  return useMutation({
    mutationFn: async (route) => {
      await ROUTES[route](ticket.id);
      await ticketStore.amend(ticket.operatorTicketId, { walletAdded: true });
    },
  });
}
