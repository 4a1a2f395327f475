import { Body, Controller, Get, HttpCode, Param, Post } from '@nestjs/common';
import {
  confirmationRequest,
  recoveryReply,
  recoveryRequest,
  type RecoveryReply,
} from '@rail/shared/schemas/recoveries';
import { createZodDto } from 'nestjs-zod';
import { ApiReply } from '../../common/http/api-reply';
import type { Rider } from '../accounts/accounts.service';
import { CurrentRider, SignedIn } from '../accounts/signed-in';
import { RecoveriesService } from './recoveries.service';

class RecoveryBody extends createZodDto(recoveryRequest) {}
class ConfirmationBody extends createZodDto(confirmationRequest) {}

@Controller('v1/recoveries')
@SignedIn()
export class RecoveriesController {
  constructor(private readonly recoveries: RecoveriesService) {}

  @Post()
  @HttpCode(200)
  @ApiReply('Recover the tickets on a receipt', recoveryReply)
  start(@CurrentRider() rider: Rider, @Body() body: RecoveryBody): Promise<RecoveryReply> {
    return this.recoveries.start(rider, body.receiptNumber, body.email);
  }

  @Get(':id')
  @ApiReply('A recovery’s state', recoveryReply)
  read(@CurrentRider() rider: Rider, @Param('id') id: string): Promise<RecoveryReply> {
    return this.recoveries.read(rider.accountId, id);
  }

  @Post(':id/confirm')
  @HttpCode(200)
  @ApiReply(
    'Confirm a recovery with the code that was mailed to the purchase address',
    recoveryReply,
  )
  confirm(
    @CurrentRider() rider: Rider,
    @Param('id') id: string,
    @Body() body: ConfirmationBody,
  ): Promise<RecoveryReply> {
    return this.recoveries.confirm(rider.accountId, id, body.code);
  }

  @Post(':id/resend')
  @HttpCode(200)
  @ApiReply('Mail a new code to the purchase address', recoveryReply)
  resend(@CurrentRider() rider: Rider, @Param('id') id: string): Promise<RecoveryReply> {
    return this.recoveries.resend(rider.accountId, id);
  }
}
