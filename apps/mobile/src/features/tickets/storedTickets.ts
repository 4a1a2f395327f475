import { useStore } from 'zustand';
import { cipher } from '@/platform/cipher';
import { openDatabase } from '@/platform/database';
import { keychain } from '@/platform/keychain';
import type { TicketStorageState } from './storage/ticketRepository';
import { TicketStore } from './storage/ticketStore';
import { persistence } from '@/storage/persistence';

/** The tickets on this phone. */
export const ticketStore = new TicketStore({
  openDatabase,
  keychain,
  cipher,
  keyValueStorage: persistence,
});

export function useStoredTickets(): TicketStorageState {
  return useStore(ticketStore.state);
}
