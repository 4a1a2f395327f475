import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { ConnectionsController } from './connections.controller';

@Module({ imports: [LiveModule], controllers: [ConnectionsController] })
export class ConnectionsModule {}
