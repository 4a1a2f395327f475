export function AccountUpkeep(): null {
  return null;
}
