import { Module } from '@nestjs/common';
import { ClusterModule } from '../cluster/cluster.module';
import { LiveModule } from '../live/live.module';
import { HealthController } from './health.controller';

@Module({ imports: [LiveModule, ClusterModule], controllers: [HealthController] })
export class HealthModule {}
