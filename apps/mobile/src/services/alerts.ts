import { alertsReply, type AlertsReply } from '@rail/shared/calls/alerts';
import { useReply, type Fetched } from './replies';

export function useAlerts(): Fetched<AlertsReply> {
  return useReply({ schema: alertsReply, url: '/v1/alerts', shelf: 'alerts' });
}
