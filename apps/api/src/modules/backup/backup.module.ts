import { Module } from '@nestjs/common';
import { BackupController } from './backup.controller';
import { BackupRepository } from './backup.repository';

@Module({ controllers: [BackupController], providers: [BackupRepository] })
export class BackupModule {}
