import { Global, Module } from '@nestjs/common';
import { Allowances } from './allowances';

@Global()
@Module({ providers: [Allowances], exports: [Allowances] })
export class AllowancesModule {}
