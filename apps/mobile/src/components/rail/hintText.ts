import { isStrongHint } from '@rail/shared/rules/hints';
import type { Departure, PossibleStop } from '@rail/shared/schemas/departures';
import type { HintReason, StopChangeHint } from '@rail/shared/schemas/history';
import i18next from 'i18next';

const t = i18next.getFixedT(null, 'hints');

type AnyHint = StopChangeHint | PossibleStop | Departure['hints'][number];

/** A reply stored by 0.2.0 has no `reason`. Its hints all came from the train's own runs. */
function reasonOf(hint: AnyHint): HintReason | undefined {
  if (hint.reason || !('evidenceCount' in hint)) return hint.reason;
  const total = 'runs' in hint ? hint.runs.length : hint.runCount;
  return { basis: 'Runs', count: hint.evidenceCount, total };
}

/** One line, such as "The last 4 trains skipped Birch". Empty when the reason is not known. */
export function hintReason(hint: AnyHint, station: string): string {
  const reason = reasonOf(hint);
  if (!reason) return '';
  const { basis, count, total } = reason;
  return t(`reason.${basis}.${'kind' in hint ? hint.kind : 'MayAdd'}`, { station, count, total });
}

/** The reason, and for a weak hint that it will probably not come true. */
export function hintCaption(hint: StopChangeHint, station: string): string {
  const reason = hintReason(hint, station);
  return isStrongHint(hint) ? reason : t(`weak.${hint.kind}`, { reason });
}
