import { useTicketSync } from './hooks/useTicketSync';

export function TicketUpkeep(): null {
  useTicketSync();
  return null;
}
