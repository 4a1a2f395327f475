import { passLinkReply } from '@rail/shared/schemas/tickets';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { request, sendRequest } from '@/api/client';
import { sharePassFile } from '@/platform/passFile';
import { SERVER_URL } from '@/platform/serverAddress';
import type { TicketView } from '../model/ticketView';
import { passStateOf } from '../model/walletPass';
import { ticketStore } from '../storedTickets';

const DELIVERY_METHODS = {
  async share(id: string): Promise<void> {
    const url = `/v1/tickets/${id}/pass`;
    const { data } = await sendRequest({ url, signedIn: true, responseType: 'arraybuffer' });
    await sharePassFile(new Uint8Array(data));
  },
  /** Safari adds a pass by itself. The link serves this one pass, briefly, with no token. */
  async link(id: string): Promise<void> {
    const url = `/v1/tickets/${id}/pass-link`;
    const { path } = await request(passLinkReply, { method: 'POST', url, signedIn: true });
    await Linking.openURL(SERVER_URL + path);
  },
};

export function useWalletPass(
  view: TicketView,
): UseMutationResult<void, Error, keyof typeof DELIVERY_METHODS> {
  return useMutation({
    mutationFn: async (method) => {
      await DELIVERY_METHODS[method](view.ticket.id);
      await ticketStore.updateLocal(view.ticket.operatorTicketId, {
        walletAdded: true,
        walletPass: { state: passStateOf(view), method },
      });
    },
  });
}
