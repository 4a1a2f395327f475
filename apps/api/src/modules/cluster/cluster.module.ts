import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { ClusterService } from './cluster.service';
import { SnapshotRelay } from './snapshot-relay';

@Module({
  imports: [LiveModule],
  providers: [ClusterService, SnapshotRelay],
  exports: [ClusterService],
})
export class ClusterModule {}
