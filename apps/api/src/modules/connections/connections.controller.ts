import { Controller, Inject } from '@nestjs/common';
import {
  trainConnectionCheckReply,
  connectionsReply,
  dayConnectionsReply,
  type TrainConnectionCheckReply,
  type ConnectionsReply,
  type DayConnectionsReply,
} from '@rail/shared/schemas/connections';
import { HttpError } from '../../common/http/http-error';
import { PublicRead } from '../../common/http/public-read';
import { unchangedUntil } from '../../common/http/reply-cache';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import { checkConnection } from '../../domain/connections/check-connection';
import {
  buildConnections,
  buildDayConnections,
  connectionsValidUntil,
} from '../../domain/connections/connections';
import { TransferRules } from '../../domain/connections/transfer-rules';
import type { Timetable } from '../../domain/timetable/timetable';
import { weakMemoize } from '../../domain/weak-memoize';
import { validateDateParam } from '../departures/board-query';
import { LiveService } from '../live/live.service';
import {
  parseConnectionId,
  parseConnectionsQuery,
  parseStationPair,
  type ConnectionsParams,
} from './parameters';

@Controller()
export class ConnectionsController {
  private readonly rulesOf: (timetable: Timetable) => TransferRules;

  constructor(
    private readonly live: LiveService,
    @Inject(SETTINGS) settings: Settings,
  ) {
    const changeSeconds = Math.round(settings.CHANGE_MINUTES * 60);
    this.rulesOf = weakMemoize((timetable) => new TransferRules(timetable, changeSeconds));
  }

  @PublicRead('/v1/connections', 'The best ways between two stations', connectionsReply, [
    'from',
    'to',
    'departAt',
    'arriveBy',
  ])
  connections(params: ConnectionsParams): ConnectionsReply {
    const context = this.live.boardContext();
    const query = parseConnectionsQuery(context, params);
    const reply = buildConnections(context, this.rulesOf(context.timetable), query);
    return unchangedUntil(connectionsValidUntil(context, reply), reply);
  }

  @PublicRead('/v1/connections/day', 'One day’s planned connections', dayConnectionsReply, [
    'from',
    'to',
    'date',
  ])
  day(params: ConnectionsParams & { date?: string }): DayConnectionsReply {
    const context = this.live.boardContext();
    const rules = this.rulesOf(context.timetable);
    return buildDayConnections(
      context,
      rules,
      parseStationPair(context, params),
      validateDateParam(params.date),
    );
  }

  @PublicRead('/v1/connections/check', 'A connection as it stands now', trainConnectionCheckReply, [
    'id',
  ])
  check({ id }: { id?: string }): TrainConnectionCheckReply {
    const context = this.live.boardContext();
    const reply = checkConnection(context, this.rulesOf(context.timetable), parseConnectionId(id));
    if (!reply)
      throw new HttpError(404, 'unknown_connection', 'The timetable has no such connection.');
    return reply;
  }
}
