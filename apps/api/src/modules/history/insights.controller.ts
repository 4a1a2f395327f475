import { Controller } from '@nestjs/common';
import { insightsReply, type InsightsReply } from '@rail/shared/schemas/history';
import { PublicRead } from '../../common/http/public-read';
import { HistoryService } from './history.service';

@Controller()
export class InsightsController {
  constructor(private readonly history: HistoryService) {}

  @PublicRead(
    '/v1/stations/:id/insights',
    'Typical lateness by train, and track use, at a station',
    insightsReply,
  )
  insights({ id }: { id: string }): InsightsReply {
    return this.history.insights(id);
  }
}
