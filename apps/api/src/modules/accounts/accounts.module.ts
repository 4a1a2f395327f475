import { Global, Module } from '@nestjs/common';
import { AccountsController } from './accounts.controller';
import { AccountsRepository } from './accounts.repository';
import { AccountsService } from './accounts.service';
import { CodeMailer } from './code-mailer';
import { SignInCodes } from './sign-in-codes';

/** Global, since `SignedIn` needs the service wherever it is used. */
@Global()
@Module({
  controllers: [AccountsController],
  providers: [AccountsService, AccountsRepository, CodeMailer, SignInCodes],
  exports: [AccountsService],
})
export class AccountsModule {}
