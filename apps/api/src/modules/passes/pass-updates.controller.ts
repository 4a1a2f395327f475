import {
  Controller,
  Delete,
  Get,
  Headers,
  HttpCode,
  Param,
  Post,
  Query,
  Res,
  type StreamableFile,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Response } from 'express';
import { PassUpdatesService } from './pass-updates.service';
import { pkpassFile, RequestOrigin, WEB_SERVICE_PATH } from './pass-http';
import { PassesService } from './passes.service';

const REGISTRATION = 'devices/:deviceId/registrations/:passType/:serial';

type PathParams = Record<'deviceId' | 'passType' | 'serial', string>;

/** Wallet's pass web service. Apple defines its paths and replies, so they have no envelope. */
@Controller(`${WEB_SERVICE_PATH}/v1`)
@ApiExcludeController()
export class PassUpdatesController {
  constructor(
    private readonly updates: PassUpdatesService,
    private readonly passes: PassesService,
  ) {}

  @Post(REGISTRATION)
  async register(
    @Param() { deviceId, passType, serial }: PathParams,
    @Res() response: Response,
    @Headers('authorization') authorization?: string,
  ): Promise<void> {
    const pass = await this.updates.authorize(passType, serial, authorization);
    response.status((await this.updates.register(pass, deviceId)) ? 201 : 200).end();
  }

  @Delete(REGISTRATION)
  async unregister(
    @Param() { deviceId, passType, serial }: PathParams,
    @Headers('authorization') authorization?: string,
  ): Promise<void> {
    const pass = await this.updates.authorize(passType, serial, authorization);
    await this.updates.unregister(pass, deviceId);
  }

  @Get('devices/:deviceId/registrations/:passType')
  async listUpdated(
    @Param() { deviceId, passType }: PathParams,
    @Res() response: Response,
    @Query('passesUpdatedSince') tag?: string,
  ): Promise<void> {
    const updated = await this.updates.findUpdated(deviceId, passType, tag);
    if (updated) response.json(updated);
    else response.status(204).end();
  }

  @Get('passes/:passType/:serial')
  async getLatest(
    @Param() { passType, serial }: PathParams,
    @RequestOrigin() origin: string,
    @Res({ passthrough: true }) response: Response,
    @Headers('authorization') authorization?: string,
    @Headers('if-modified-since') knownVersion?: string,
  ): Promise<StreamableFile | undefined> {
    const pass = await this.updates.authorize(passType, serial, authorization);
    const { ticket, modifiedAt } = await this.updates.readLatest(pass);
    const version = modifiedAt.toUTCString();
    // Only the very date that was sent counts, since any other came from the phone's own clock.
    if (knownVersion === version) return void response.status(304);
    const file = await this.passes.sign(pass.accountId, ticket, origin);
    response.set('last-modified', version);
    return pkpassFile(file);
  }

  /** Anyone can post here, and Wallet's messages name devices and passes, so they are not logged. */
  @Post('log')
  @HttpCode(200)
  discardLog(): void {}
}
