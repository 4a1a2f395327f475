import { alertsReply, type AlertsReply } from '@rail/shared/schemas/alerts';
import { offlineCache } from './offlineCache';
import { useApiResource, type ResourceState } from './resource';

export function useAlerts(): ResourceState<AlertsReply> {
  return useApiResource({ schema: alertsReply, url: '/v1/alerts', cache: offlineCache.alerts });
}
