import { alertsReply, type AlertsReply } from '@rail/shared/schemas/alerts';
import { offlineCache } from './offlineCache';
import { useApiResource, type ResourceState } from './resource';

/** Every alert, with those that concern the rider's From and To picked out. */
export function useAlerts(from?: string, to?: string): ResourceState<AlertsReply> {
  const resource = { schema: alertsReply, url: '/v1/alerts', cache: offlineCache.alerts };
  const own = useApiResource({ ...resource, params: from ? { from, to } : undefined });
  // A copy stored for other stations has the same alerts, though not which are the rider's.
  const copy = own.reply ? undefined : offlineCache.alerts.peekLatest();
  return copy ? { ...own, ...copy, reply: { ...copy.reply, ownIds: undefined } } : own;
}
