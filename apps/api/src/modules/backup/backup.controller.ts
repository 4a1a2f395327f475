import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import { doneReply } from '@rail/shared/schemas/account';
import { backupReply, backupRequest, type BackupReply } from '@rail/shared/schemas/backup';
import { createZodDto } from 'nestjs-zod';
import { HttpError } from '../../common/http/http-error';
import { ApiReply } from '../../common/http/api-reply';
import { BodyLimitKb } from '../../common/http/json-body.interceptor';
import type { Rider } from '../accounts/accounts.service';
import { CurrentRider, SignedIn } from '../accounts/signed-in';
import { BackupRepository } from './backup.repository';

class BackupBody extends createZodDto(backupRequest) {}

@Controller('v1/backup')
@SignedIn()
export class BackupController {
  constructor(private readonly backups: BackupRepository) {}

  @Get()
  @ApiReply('The account’s encrypted backup', backupReply)
  read(@CurrentRider() rider: Rider): Promise<BackupReply> {
    return this.backups.read(rider.accountId);
  }

  @Put()
  @BodyLimitKb(2100)
  @ApiReply('Replace the backup, if it is still at the given version', backupReply)
  async replace(@CurrentRider() rider: Rider, @Body() body: BackupBody): Promise<BackupReply> {
    const backup = await this.backups.replace(rider.accountId, body.ciphertext, body.version);
    if (backup) return backup;
    throw new HttpError(409, 'backup_changed', 'The backup has changed since this phone read it.');
  }

  @Delete()
  @ApiReply('Delete the backup', doneReply)
  async remove(@CurrentRider() rider: Rider): Promise<{ done: true }> {
    await this.backups.remove(rider.accountId);
    return { done: true };
  }
}
