import type { ServiceAlert } from '@rail/shared/schemas/alerts';
import { currentPeriod, type Alert } from '../alerts/alerts';
import { weakMemoize } from '../weak-memoize';
import type { BoardContext } from './board-context';

const affectedIds = weakMemoize(({ scopes }: Alert) => ({
  lineIds: [...new Set(scopes.flatMap((scope) => scope.lineId ?? []))],
  stationIds: [...new Set(scopes.flatMap((scope) => scope.stationId ?? []))],
}));

/** The alerts that hold now, in the operator's order. */
export function currentAlerts(
  context: BoardContext,
  isWanted: (alert: Alert) => boolean = () => true,
): ServiceAlert[] {
  return context.snapshot.alerts.flatMap((alert) => {
    const period = currentPeriod(alert, context.now);
    if (!period || !isWanted(alert)) return [];
    return {
      id: alert.id,
      ...affectedIds(alert),
      text: alert.text,
      spokenText: alert.spokenText,
      startsAt: period.start === undefined ? null : context.toIso(period.start),
      endsAt: period.end === undefined ? null : context.toIso(period.end),
    };
  });
}
