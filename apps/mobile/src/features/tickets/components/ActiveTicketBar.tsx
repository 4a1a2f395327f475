export function ActiveTicketBar(): null {
  return null;
}
