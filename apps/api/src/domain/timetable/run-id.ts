/** Keeps letters and digits, and spells out every other character so that no two texts collide. */
function urlSafe(text: string): string {
  return text.replace(
    /[^A-Za-z0-9]/gu,
    (character) => `_${character.codePointAt(0)!.toString(36)}_`,
  );
}

/** A run's id: its service date, then the parts that tell it from the day's other trains. */
export function runId(serviceDate: string, ...parts: string[]): string {
  return runIdOfTrain(serviceDate, parts.map(urlSafe).join('-'));
}

/** The id of a train's run on a date, given its `trainKey`. */
export function runIdOfTrain(serviceDate: string, train: string): string {
  return `${serviceDate.replaceAll('-', '')}-${train}`;
}

/** What a train's runs share from day to day and edition to edition: their id without its date. */
export function trainKey(id: string): string {
  return id.slice('YYYYMMDD-'.length);
}
