import type { ServiceAlert } from '@rail/shared/calls/alerts';
import { currentPeriod, type Alert } from '../alerts/alerts';
import { perObject } from '../per-object';
import type { Moment } from './moment';

const named = perObject(({ scopes }: Alert) => ({
  lineIds: [...new Set(scopes.flatMap((scope) => scope.lineId ?? []))],
  stationIds: [...new Set(scopes.flatMap((scope) => scope.stationId ?? []))],
}));

/** The alerts that hold now, in the operator's order. */
export function currentAlerts(
  moment: Moment,
  isWanted: (alert: Alert) => boolean = () => true,
): ServiceAlert[] {
  return moment.snapshot.alerts.flatMap((alert) => {
    const period = currentPeriod(alert, moment.now);
    if (!period || !isWanted(alert)) return [];
    return {
      id: alert.id,
      ...named(alert),
      text: alert.text,
      spokenText: alert.spokenText,
      startsAt: period.start === undefined ? null : moment.iso(period.start),
      endsAt: period.end === undefined ? null : moment.iso(period.end),
    };
  });
}
