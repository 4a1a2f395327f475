import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { StationsController } from './stations.controller';

@Module({ imports: [LiveModule], controllers: [StationsController] })
export class StationsModule {}
