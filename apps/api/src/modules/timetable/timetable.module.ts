import { Module } from '@nestjs/common';
import { TimetableService } from './timetable.service';

@Module({ providers: [TimetableService], exports: [TimetableService] })
export class TimetableModule {}
