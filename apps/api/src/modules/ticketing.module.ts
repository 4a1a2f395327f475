import { Module } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module';
import { QuotasModule } from './quotas/quotas.module';
import { BackupModule } from './backup/backup.module';
import { CheckoutModule } from './checkout/checkout.module';
import { PassesModule } from './passes/passes.module';
import { RecoveriesModule } from './recoveries/recoveries.module';
import { ExpiredRowSweeper } from './sweeper/sweeper';
import { TicketingController } from './ticketing.controller';
import { TicketsModule } from './tickets/tickets.module';
import { TimetableModule } from './timetable/timetable.module';
import { VaultModule } from './vault/vault.module';

@Module({
  imports: [
    VaultModule,
    QuotasModule,
    AccountsModule,
    TicketsModule,
    RecoveriesModule,
    PassesModule,
    CheckoutModule,
    BackupModule,
    TimetableModule,
  ],
  controllers: [TicketingController],
  providers: [ExpiredRowSweeper],
})
export class TicketingModule {}
