import { Global, Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { AccountsController } from './accounts.controller';
import { AccountsRepository } from './accounts.repository';
import { AccountsService } from './accounts.service';
import { SignInCodes } from './sign-in-codes';

/** Global, since `SignedIn` needs the service wherever it is used. */
@Global()
@Module({
  imports: [MailModule],
  controllers: [AccountsController],
  providers: [AccountsService, AccountsRepository, SignInCodes],
  exports: [AccountsService],
})
export class AccountsModule {}
