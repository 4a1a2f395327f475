export function PendingOrderNotice(): null {
  return null;
}
