import { Module } from '@nestjs/common';
import { PublicReadModule } from '../../common/http/public-read.module';
import { HistoryModule } from '../history/history.module';
import { TimetableModule } from '../timetable/timetable.module';
import { LiveService } from './live.service';
import { Poller } from './poller';
import { SnapshotStore } from './snapshot-store';

@Module({
  imports: [TimetableModule, HistoryModule, PublicReadModule],
  providers: [LiveService, Poller, SnapshotStore],
  exports: [LiveService, Poller, TimetableModule, HistoryModule],
})
export class LiveModule {}
