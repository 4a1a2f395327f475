import { Controller, Get, HttpCode, Param, Post, type StreamableFile } from '@nestjs/common';
import { ApiOperation, ApiProduces } from '@nestjs/swagger';
import { passLinkReply } from '@rail/shared/schemas/tickets';
import type { z } from 'zod';
import { ApiReply } from '../../common/http/api-reply';
import type { Rider } from '../accounts/accounts.service';
import { CurrentRider, SignedIn } from '../accounts/signed-in';
import { PKPASS_TYPE, pkpassFile, RequestOrigin } from './pass-http';
import { PassesService } from './passes.service';

@Controller('v1')
export class PassesController {
  constructor(private readonly passes: PassesService) {}

  @Get('tickets/:id/pass')
  @SignedIn()
  @ApiOperation({ operationId: 'PassesController_file', summary: 'A ticket’s signed Wallet pass' })
  @ApiProduces(PKPASS_TYPE)
  async getPass(
    @CurrentRider() rider: Rider,
    @Param('id') id: string,
    @RequestOrigin() origin: string,
  ): Promise<StreamableFile> {
    return pkpassFile(await this.passes.createPass(rider.accountId, id, origin));
  }

  @Post('tickets/:id/pass-link')
  @HttpCode(200)
  @SignedIn()
  @ApiReply('A short-lived link to one pass, for Safari', passLinkReply)
  @ApiOperation({ operationId: 'PassesController_link' })
  createLink(
    @CurrentRider() rider: Rider,
    @Param('id') id: string,
  ): Promise<z.infer<typeof passLinkReply>> {
    return this.passes.createLink(rider.accountId, id);
  }

  @Get('passes/:link')
  @ApiOperation({
    operationId: 'PassesController_fileByLink',
    summary: 'The pass behind a short-lived link',
  })
  @ApiProduces(PKPASS_TYPE)
  async getPassByLink(
    @Param('link') link: string,
    @RequestOrigin() origin: string,
  ): Promise<StreamableFile> {
    return pkpassFile(await this.passes.createPassFromLink(link, origin));
  }
}
