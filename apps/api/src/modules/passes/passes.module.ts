import { Module } from '@nestjs/common';
import { TicketsModule } from '../tickets/tickets.module';
import { PassSigner } from './pass-signer';
import { PassTokens } from './pass-tokens';
import { PassUpdatesController } from './pass-updates.controller';
import { PassUpdatesService } from './pass-updates.service';
import { PassesRepository } from './passes.repository';
import { PassesController } from './passes.controller';
import { PassesService } from './passes.service';

@Module({
  imports: [TicketsModule],
  controllers: [PassesController, PassUpdatesController],
  providers: [PassesService, PassUpdatesService, PassesRepository, PassSigner, PassTokens],
  exports: [PassesService],
})
export class PassesModule {}
