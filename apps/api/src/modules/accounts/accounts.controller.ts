import { Body, Controller, Delete, HttpCode, Ip, Post } from '@nestjs/common';
import {
  doneReply,
  signInCodeRequest,
  signInReply,
  signInRequest,
} from '@rail/shared/calls/account';
import { createZodDto } from 'nestjs-zod';
import { Replies } from '../../common/http/replies';
import { AccountsService, type Rider } from './accounts.service';
import { Caller, SignedIn } from './signed-in';

class SignInCodeBody extends createZodDto(signInCodeRequest) {}
class SignInBody extends createZodDto(signInRequest) {}

@Controller('v1')
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Post('sign-in/code')
  @HttpCode(200)
  @Replies('Send a sign-in code', doneReply)
  async sendCode(@Body() body: SignInCodeBody, @Ip() network: string): Promise<{ done: true }> {
    await this.accounts.sendCode(body.email, network);
    return { done: true };
  }

  @Post('sign-in')
  @HttpCode(200)
  @Replies('Trade a code for a token', signInReply)
  async signIn(@Body() body: SignInBody, @Ip() network: string): Promise<{ token: string }> {
    return { token: await this.accounts.signIn(body.email, body.code, network) };
  }

  @Post('sign-out')
  @HttpCode(200)
  @SignedIn()
  @Replies('End this session', doneReply)
  async signOut(@Caller() rider: Rider): Promise<{ done: true }> {
    await this.accounts.signOut(rider);
    return { done: true };
  }

  @Delete('account')
  @SignedIn()
  @Replies('Delete the account and all that the server holds for it', doneReply)
  async deleteAccount(@Caller() rider: Rider): Promise<{ done: true }> {
    await this.accounts.deleteAccount(rider);
    return { done: true };
  }
}
