import { Controller, Get, Param } from '@nestjs/common';
import { insightsReply, type InsightsReply } from '@rail/shared/calls/history';
import { Replies } from '../../common/http/replies';
import { HistoryService } from './history.service';

@Controller('v1/stations')
export class InsightsController {
  constructor(private readonly history: HistoryService) {}

  @Get(':id/insights')
  @Replies('Typical lateness by train, and track use, at a station', insightsReply)
  insights(@Param('id') id: string): InsightsReply {
    return this.history.insights(id);
  }
}
