import { alertsReply, type AlertsReply } from '@rail/shared/schemas/alerts';
import { useApiResource, type ResourceState } from './resource';

export function useAlerts(): ResourceState<AlertsReply> {
  return useApiResource({ schema: alertsReply, url: '/v1/alerts', cacheBucket: 'alerts' });
}
