import { Body, Controller, Get, HttpCode, Param, Post } from '@nestjs/common';
import {
  confirmationRequest,
  recoveryReply,
  recoveryRequest,
  type RecoveryReply,
} from '@rail/shared/calls/recoveries';
import { createZodDto } from 'nestjs-zod';
import { Replies } from '../../common/http/replies';
import type { Rider } from '../accounts/accounts.service';
import { Caller, SignedIn } from '../accounts/signed-in';
import { RecoveriesService } from './recoveries.service';

class RecoveryBody extends createZodDto(recoveryRequest) {}
class ConfirmationBody extends createZodDto(confirmationRequest) {}

@Controller('v1/recoveries')
@SignedIn()
export class RecoveriesController {
  constructor(private readonly recoveries: RecoveriesService) {}

  @Post()
  @HttpCode(200)
  @Replies('Recover the tickets on a receipt', recoveryReply)
  start(@Caller() rider: Rider, @Body() body: RecoveryBody): Promise<RecoveryReply> {
    return this.recoveries.start(rider.accountId, body.receiptNumber, body.email);
  }

  @Get(':id')
  @Replies('A recovery’s state', recoveryReply)
  read(@Caller() rider: Rider, @Param('id') id: string): Promise<RecoveryReply> {
    return this.recoveries.read(rider.accountId, id);
  }

  @Post(':id/confirm')
  @HttpCode(200)
  @Replies('Confirm a recovery with the code that the operator sent', recoveryReply)
  confirm(
    @Caller() rider: Rider,
    @Param('id') id: string,
    @Body() body: ConfirmationBody,
  ): Promise<RecoveryReply> {
    return this.recoveries.confirm(rider.accountId, id, body.code);
  }

  @Post(':id/resend')
  @HttpCode(200)
  @Replies('Have the operator send a new code', recoveryReply)
  resend(@Caller() rider: Rider, @Param('id') id: string): Promise<RecoveryReply> {
    return this.recoveries.resend(rider.accountId, id);
  }
}
