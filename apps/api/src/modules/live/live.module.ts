import { Module } from '@nestjs/common';
import { FrontDoorModule } from '../../common/http/front-door.module';
import { HistoryModule } from '../history/history.module';
import { TimetableModule } from '../timetable/timetable.module';
import { LiveService } from './live.service';
import { Poller } from './poller';

@Module({
  imports: [TimetableModule, HistoryModule, FrontDoorModule],
  providers: [LiveService, Poller],
  exports: [LiveService, Poller, TimetableModule, HistoryModule],
})
export class LiveModule {}
