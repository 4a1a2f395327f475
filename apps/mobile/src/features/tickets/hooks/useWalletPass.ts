import { passLinkReply } from '@rail/shared/schemas/tickets';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { request, sendRequest } from '@/api/client';
import { sharePassFile } from '@/platform/passFile';
import { SERVER_URL } from '@/platform/serverAddress';
import type { StoredTicket } from '../model/storedTicket';
import { ticketStore } from '../storedTickets';

const DELIVERY_METHODS = {
  async file(id: string): Promise<void> {
    const url = `/v1/tickets/${id}/pass`;
    const { data } = await sendRequest({ url, signedIn: true, responseType: 'arraybuffer' });
    await sharePassFile(new Uint8Array(data));
  },
  /** Safari adds a pass by itself. The link serves this one pass, briefly, with no token. */
  async safari(id: string): Promise<void> {
    const url = `/v1/tickets/${id}/pass-link`;
    const { path } = await request(passLinkReply, { method: 'POST', url, signedIn: true });
    await Linking.openURL(SERVER_URL + path);
  },
};

export function useWalletPass(
  ticket: StoredTicket,
): UseMutationResult<void, Error, keyof typeof DELIVERY_METHODS> {
  return useMutation({
    mutationFn: async (method) => {
      await DELIVERY_METHODS[method](ticket.id);
      await ticketStore.updateLocal(ticket.operatorTicketId, { walletAdded: true });
    },
  });
}
