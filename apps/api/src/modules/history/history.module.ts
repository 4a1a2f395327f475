import { Module } from '@nestjs/common';
import { PublicReadModule } from '../../common/http/public-read.module';
import { HistoryRepository } from './history.repository';
import { HistoryService } from './history.service';
import { InsightsController } from './insights.controller';

@Module({
  imports: [PublicReadModule],
  controllers: [InsightsController],
  providers: [HistoryRepository, HistoryService],
  exports: [HistoryService],
})
export class HistoryModule {}
