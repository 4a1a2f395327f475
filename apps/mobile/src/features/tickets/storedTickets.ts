import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { cipher } from '@/services/cipher';
import { openDatabase } from '@/services/database';
import { keychain } from '@/services/keychain';
import type { ShelfState } from './storage/shelf';
import { TicketStore } from './storage/ticketStore';

/** The tickets on this phone. */
export const ticketStore = new TicketStore({ openDatabase, keychain, cipher, notes: AsyncStorage });

export function useStoredTickets(): ShelfState {
  return useStore(ticketStore.state);
}
