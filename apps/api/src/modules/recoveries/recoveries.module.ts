import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { TicketsModule } from '../tickets/tickets.module';
import { ConfirmationCodes } from './confirmation-codes';
import { RecoveriesController } from './recoveries.controller';
import { RecoveriesRepository } from './recoveries.repository';
import { RecoveriesService } from './recoveries.service';

@Module({
  imports: [TicketsModule, MailModule],
  controllers: [RecoveriesController],
  providers: [RecoveriesService, RecoveriesRepository, ConfirmationCodes],
})
export class RecoveriesModule {}
