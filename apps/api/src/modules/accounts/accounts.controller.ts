import { Body, Controller, Delete, Get, HttpCode, Ip, Post } from '@nestjs/common';
import {
  accountReply,
  doneReply,
  signInCodeRequest,
  signInReply,
  signInRequest,
  type AccountReply,
  type SignInReply,
} from '@rail/shared/schemas/account';
import { createZodDto } from 'nestjs-zod';
import { ApiReply } from '../../common/http/api-reply';
import { AccountsService, type Rider } from './accounts.service';
import { CurrentRider, SignedIn } from './signed-in';

class SignInCodeBody extends createZodDto(signInCodeRequest) {}
class SignInBody extends createZodDto(signInRequest) {}

@Controller('v1')
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Post('sign-in/code')
  @HttpCode(200)
  @ApiReply('Send a sign-in code', doneReply)
  async sendCode(@Body() body: SignInCodeBody, @Ip() ip: string): Promise<{ done: true }> {
    await this.accounts.sendCode(body.email, ip);
    return { done: true };
  }

  @Post('sign-in')
  @HttpCode(200)
  @ApiReply('Trade a code for a token', signInReply)
  async signIn(@Body() body: SignInBody, @Ip() ip: string): Promise<SignInReply> {
    const token = await this.accounts.signIn(body.email, body.code, ip);
    return { token, accountId: this.accounts.publicIdOf(body.email) };
  }

  @Get('account')
  @SignedIn()
  @ApiReply('The id of this session’s account', accountReply)
  read(@CurrentRider() rider: Rider): AccountReply {
    return { accountId: this.accounts.publicIdOf(rider.email) };
  }

  @Post('sign-out')
  @HttpCode(200)
  @SignedIn()
  @ApiReply('End this session', doneReply)
  async signOut(@CurrentRider() rider: Rider): Promise<{ done: true }> {
    await this.accounts.signOut(rider);
    return { done: true };
  }

  @Delete('account')
  @SignedIn()
  @ApiReply('Delete the account and all that the server holds for it', doneReply)
  async deleteAccount(@CurrentRider() rider: Rider): Promise<{ done: true }> {
    await this.accounts.deleteAccount(rider);
    return { done: true };
  }
}
