import { Module } from '@nestjs/common';
import { FrontDoorModule } from '../../common/http/front-door.module';
import { HistoryRepository } from './history.repository';
import { HistoryService } from './history.service';
import { InsightsController } from './insights.controller';

@Module({
  imports: [FrontDoorModule],
  controllers: [InsightsController],
  providers: [HistoryRepository, HistoryService],
  exports: [HistoryService],
})
export class HistoryModule {}
