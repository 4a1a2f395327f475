import { Module } from '@nestjs/common';
import { OfficeClient } from './office-client';

@Module({ providers: [OfficeClient], exports: [OfficeClient] })
export class OfficeModule {}
