import { Controller } from '@nestjs/common';
import { alertsReply, type AlertsReply } from '@rail/shared/schemas/alerts';
import { PublicRead } from '../../common/http/public-read';
import { currentAlerts } from '../../domain/boards/service-alerts';
import { LiveService } from '../live/live.service';

@Controller()
export class AlertsController {
  constructor(private readonly live: LiveService) {}

  @PublicRead('/v1/alerts', 'The service alerts that hold now', alertsReply)
  alerts(): AlertsReply {
    return { alerts: currentAlerts(this.live.boardContext()) };
  }
}
