import { Module } from '@nestjs/common';
import { TicketsModule } from '../tickets/tickets.module';
import { RecoveriesController } from './recoveries.controller';
import { RecoveriesRepository } from './recoveries.repository';
import { RecoveriesService } from './recoveries.service';

@Module({
  imports: [TicketsModule],
  controllers: [RecoveriesController],
  providers: [RecoveriesService, RecoveriesRepository],
})
export class RecoveriesModule {}
