import { Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { FrontDoor } from './front-door';
import { ReplyCache } from './reply-cache';

@Module({ imports: [DiscoveryModule], providers: [FrontDoor, ReplyCache], exports: [ReplyCache] })
export class FrontDoorModule {}
