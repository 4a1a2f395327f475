import { Controller, Get, HttpCode, Param, Post, StreamableFile } from '@nestjs/common';
import { ApiOperation, ApiProduces } from '@nestjs/swagger';
import { passLinkReply } from '@rail/shared/calls/tickets';
import type { z } from 'zod';
import { Replies } from '../../common/http/replies';
import type { Rider } from '../accounts/accounts.service';
import { Caller, SignedIn } from '../accounts/signed-in';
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
  async file(@Caller() rider: Rider, @Param('id') id: string): Promise<StreamableFile> {
    return new StreamableFile(await this.passes.file(rider.accountId, id), { ...PKPASS });
  }

  @Post('tickets/:id/pass-link')
  @HttpCode(200)
  @SignedIn()
  @Replies('A short-lived link to one pass, for Safari', passLinkReply)
  link(@Caller() rider: Rider, @Param('id') id: string): Promise<z.infer<typeof passLinkReply>> {
    return this.passes.link(rider.accountId, id);
  }

  @Get('passes/:link')
  @ApiOperation({ summary: 'The pass behind a short-lived link' })
  @ApiProduces(PKPASS.type)
  async fileByLink(@Param('link') link: string): Promise<StreamableFile> {
    return new StreamableFile(await this.passes.fileByLink(link), { ...PKPASS });
  }
}
