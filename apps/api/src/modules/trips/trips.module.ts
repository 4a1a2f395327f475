import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { TripsController } from './trips.controller';

@Module({ imports: [LiveModule], controllers: [TripsController] })
export class TripsModule {}
