import { calendarDate } from '@rail/shared/schemas/envelope';

/** Keeps letters and digits, and spells out every other character so that no two texts collide. */
export function escapeIdPart(text: string): string {
  return text.replace(
    /[^A-Za-z0-9]/gu,
    (character) => `_${character.codePointAt(0)!.toString(36)}_`,
  );
}

/** A run's id: its service date, then the parts that tell it from the day's other trains. */
export function runId(serviceDate: string, ...parts: string[]): string {
  return runIdOfTrain(serviceDate, joinTrainKey(parts));
}

/** The id of a train's run on a date, given its `trainKey`. */
export function runIdOfTrain(serviceDate: string, train: string): string {
  return `${serviceDate.replaceAll('-', '')}-${train}`;
}

/** What a train's runs share from day to day and edition to edition: their id without its date. */
export function trainKey(id: string): string {
  return id.slice('YYYYMMDD-'.length);
}

export function joinTrainKey(parts: string[]): string {
  return parts.map(escapeIdPart).join('-');
}

/** The reverse of `joinTrainKey`. */
export function splitTrainKey(key: string): string[] {
  const character = (code: string): string =>
    String.fromCodePoint(Math.min(parseInt(code, 36), 0x10ffff));
  return key.split('-').map((part) => part.replace(/_([a-z\d]+)_/g, (_, code) => character(code)));
}

/** Undefined for text that does not start as a run's id does. */
export function serviceDateOfRunId(id: string): string | undefined {
  const date = id.replace(/^(\d{4})(\d\d)(\d\d)-.*|.*/s, '$1-$2-$3');
  return calendarDate.safeParse(date).data;
}
