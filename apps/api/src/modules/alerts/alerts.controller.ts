import { Controller } from '@nestjs/common';
import { alertsReply, type AlertsReply } from '@rail/shared/schemas/alerts';
import { PublicRead } from '../../common/http/public-read';
import { buildAlerts } from '../../domain/boards/service-alerts';
import { toBoardQuery } from '../departures/board-query';
import { LiveService } from '../live/live.service';

@Controller()
export class AlertsController {
  constructor(private readonly live: LiveService) {}

  @PublicRead('/v1/alerts', 'The service alerts that hold now or are to come', alertsReply, [
    'from',
    'to',
  ])
  alerts({ from, to }: { from?: string; to?: string }): AlertsReply {
    const context = this.live.boardContext();
    return buildAlerts(
      context,
      from === undefined ? undefined : toBoardQuery(context, { id: from, to }),
    );
  }
}
