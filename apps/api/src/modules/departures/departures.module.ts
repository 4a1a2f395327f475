import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { DeparturesController } from './departures.controller';

@Module({ imports: [LiveModule], controllers: [DeparturesController] })
export class DeparturesModule {}
