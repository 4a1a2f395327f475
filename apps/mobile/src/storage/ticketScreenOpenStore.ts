import { create } from 'zustand';

/** While a ticket is open, nothing may lead away from it: a conductor may be scanning it. */
export const useTicketScreenOpenStore = create(() => ({ open: false }));
