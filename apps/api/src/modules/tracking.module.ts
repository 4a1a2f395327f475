import { Module } from '@nestjs/common';
import { AlertsModule } from './alerts/alerts.module';
import { DeparturesModule } from './departures/departures.module';
import { HealthModule } from './health/health.module';
import { HistoryModule } from './history/history.module';
import { StationsModule } from './stations/stations.module';
import { TrainsModule } from './trains/trains.module';

@Module({
  imports: [
    StationsModule,
    DeparturesModule,
    TrainsModule,
    AlertsModule,
    HistoryModule,
    HealthModule,
  ],
})
export class TrackingModule {}
