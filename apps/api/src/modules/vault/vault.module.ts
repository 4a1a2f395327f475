import { Global, Module } from '@nestjs/common';
import { SecretCheck } from './secret-check';
import { Vault } from './vault';

@Global()
@Module({ providers: [Vault, SecretCheck], exports: [Vault, SecretCheck] })
export class VaultModule {}
