export function JourneyUpkeep(): null {
  return null;
}
