import { Controller } from '@nestjs/common';
import {
  insightsReply,
  scorecardReply,
  type InsightsReply,
  type ScorecardReply,
} from '@rail/shared/schemas/history';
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

  @PublicRead('/v1/scorecard', 'How often hints and predicted tracks came true', scorecardReply)
  scorecard(): ScorecardReply {
    return this.history.scorecard();
  }
}
