import { Module } from '@nestjs/common';
import { OfficeModule } from '../office/office.module';
import { ActivationService } from './activation.service';
import { TicketsController } from './tickets.controller';
import { TicketsRepository } from './tickets.repository';
import { TicketsService } from './tickets.service';

@Module({
  imports: [OfficeModule],
  controllers: [TicketsController],
  providers: [TicketsService, ActivationService, TicketsRepository],
  exports: [TicketsService, OfficeModule],
})
export class TicketsModule {}
