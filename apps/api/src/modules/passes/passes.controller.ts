import { Controller, Get, HttpCode, Param, Post, StreamableFile } from '@nestjs/common';
import { ApiOperation, ApiProduces } from '@nestjs/swagger';
import { passLinkReply } from '@rail/shared/schemas/tickets';
import type { z } from 'zod';
import { ApiReply } from '../../common/http/api-reply';
import type { Rider } from '../accounts/accounts.service';
import { CurrentRider, SignedIn } from '../accounts/signed-in';
import { PassesService } from './passes.service';

const PKPASS = {
  type: 'application/vnd.apple.pkpass',
  disposition: 'attachment; filename="ticket.pkpass"',
};

@Controller('v1')
export class PassesController {
  constructor(private readonly passes: PassesService) {}

  @Get('tickets/:id/pass')
  @SignedIn()
  @ApiOperation({ summary: 'A ticket’s signed Wallet pass' })
  @ApiProduces(PKPASS.type)
  async getPass(@CurrentRider() rider: Rider, @Param('id') id: string): Promise<StreamableFile> {
    return new StreamableFile(await this.passes.createPass(rider.accountId, id), { ...PKPASS });
  }

  @Post('tickets/:id/pass-link')
  @HttpCode(200)
  @SignedIn()
  @ApiReply('A short-lived link to one pass, for Safari', passLinkReply)
  createLink(
    @CurrentRider() rider: Rider,
    @Param('id') id: string,
  ): Promise<z.infer<typeof passLinkReply>> {
    return this.passes.createLink(rider.accountId, id);
  }

  @Get('passes/:link')
  @ApiOperation({ summary: 'The pass behind a short-lived link' })
  @ApiProduces(PKPASS.type)
  async getPassByLink(@Param('link') link: string): Promise<StreamableFile> {
    return new StreamableFile(await this.passes.createPassFromLink(link), { ...PKPASS });
  }
}
