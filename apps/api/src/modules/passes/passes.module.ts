import { Module } from '@nestjs/common';
import { TicketsModule } from '../tickets/tickets.module';
import { PassSigner } from './pass-signer';
import { PassesController } from './passes.controller';
import { PassesService } from './passes.service';

@Module({
  imports: [TicketsModule],
  controllers: [PassesController],
  providers: [PassesService, PassSigner],
  exports: [PassesService],
})
export class PassesModule {}
