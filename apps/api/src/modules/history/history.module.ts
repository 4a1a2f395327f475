import { Module } from '@nestjs/common';
import { PublicReadModule } from '../../common/http/public-read.module';
import { HistoryRepository } from './history.repository';
import { HistoryService } from './history.service';
import { HistoryController } from './history.controller';

@Module({
  imports: [PublicReadModule],
  controllers: [HistoryController],
  providers: [HistoryRepository, HistoryService],
  exports: [HistoryService],
})
export class HistoryModule {}
