export function TicketUpkeep(): null {
  return null;
}
