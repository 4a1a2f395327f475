import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { Cluster } from './cluster';
import { Relay } from './relay';

@Module({ imports: [LiveModule], providers: [Cluster, Relay], exports: [Cluster] })
export class ClusterModule {}
