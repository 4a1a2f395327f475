import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import { doneReply } from '@rail/shared/calls/account';
import { backupReply, backupRequest, type BackupReply } from '@rail/shared/calls/backup';
import { createZodDto } from 'nestjs-zod';
import { Refusal } from '../../common/http/refusal';
import { Replies } from '../../common/http/replies';
import type { Rider } from '../accounts/accounts.service';
import { Caller, SignedIn } from '../accounts/signed-in';
import { BackupRepository } from './backup.repository';

class BackupBody extends createZodDto(backupRequest) {}

@Controller('v1/backup')
@SignedIn()
export class BackupController {
  constructor(private readonly backups: BackupRepository) {}

  @Get()
  @Replies('The account’s encrypted backup', backupReply)
  read(@Caller() rider: Rider): Promise<BackupReply> {
    return this.backups.read(rider.accountId);
  }

  @Put()
  @Replies('Replace the backup, if it is still at the given version', backupReply)
  async replace(@Caller() rider: Rider, @Body() body: BackupBody): Promise<BackupReply> {
    const backup = await this.backups.replace(rider.accountId, body.ciphertext, body.version);
    if (backup) return backup;
    throw new Refusal(409, 'backup_changed', 'The backup has changed since this phone read it.');
  }

  @Delete()
  @Replies('Delete the backup', doneReply)
  async remove(@Caller() rider: Rider): Promise<{ done: true }> {
    await this.backups.remove(rider.accountId);
    return { done: true };
  }
}
