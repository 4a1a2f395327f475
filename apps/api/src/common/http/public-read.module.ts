import { Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { ReplyCache } from './reply-cache';

@Module({ imports: [DiscoveryModule], providers: [ReplyCache], exports: [ReplyCache] })
export class PublicReadModule {}
