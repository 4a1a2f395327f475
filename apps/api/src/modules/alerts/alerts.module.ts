import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { AlertsController } from './alerts.controller';

@Module({ imports: [LiveModule], controllers: [AlertsController] })
export class AlertsModule {}
