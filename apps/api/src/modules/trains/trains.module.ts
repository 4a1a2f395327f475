import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { TrainsController } from './trains.controller';

@Module({ imports: [LiveModule], controllers: [TrainsController] })
export class TrainsModule {}
