import {
  trainConnectionCheckReply,
  connectionsReply,
  dayConnectionsReply,
  type TrainConnectionCheckReply,
  type ConnectionsReply,
  type DayConnectionsReply,
} from '@rail/shared/schemas/connections';
import { offlineCache } from './offlineCache';
import type { ApiResource } from './resource';

/** The next few ways from one station to another. */
export function connectionsResource(
  from: string,
  to: string | undefined,
): ApiResource<ConnectionsReply> {
  const params = { from, to };
  return {
    schema: connectionsReply,
    url: '/v1/connections',
    params,
    cache: offlineCache.connections,
    enabled: to !== undefined,
  };
}

/** One day's plan: today's, when no date is given. */
export function dayConnectionsResource(
  from: string,
  to: string | undefined,
  date?: string,
): ApiResource<DayConnectionsReply> {
  return {
    schema: dayConnectionsReply,
    url: '/v1/connections/day',
    params: { from, to, date },
    cache: offlineCache.dayConnections,
    staleTimeMs: 60_000,
    enabled: to !== undefined,
  };
}

/** A connection as it stands now, with an alternative if it no longer works. */
export function trainConnectionCheckResource(id: string): ApiResource<TrainConnectionCheckReply> {
  return {
    schema: trainConnectionCheckReply,
    url: '/v1/connections/check',
    params: { id },
    cache: offlineCache.connectionCheck,
  };
}
