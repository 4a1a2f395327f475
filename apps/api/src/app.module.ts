import { Module } from '@nestjs/common';
import { PublicReadModule } from './common/http/public-read.module';
import { AlertsModule } from './modules/alerts/alerts.module';
import { ClusterModule } from './modules/cluster/cluster.module';
import { ConnectionsModule } from './modules/connections/connections.module';
import { DeparturesModule } from './modules/departures/departures.module';
import { ExplainModule } from './modules/explain/explain.module';
import { HealthModule } from './modules/health/health.module';
import { HistoryModule } from './modules/history/history.module';
import { LiveModule } from './modules/live/live.module';
import { StationsModule } from './modules/stations/stations.module';
import { TicketingModule } from './modules/ticketing.module';
import { TimetableModule } from './modules/timetable/timetable.module';
import { TrainsModule } from './modules/trains/trains.module';

@Module({
  imports: [
    // Background work.
    TimetableModule, // Loads the timetable, and looks for new editions.
    HistoryModule, // Records the runs of each snapshot.
    LiveModule, // Polls the live feed, and builds the snapshots.
    ClusterModule, // Starts the loading and the polling, or follows the backend that does them.

    // HTTP.
    PublicReadModule,
    StationsModule,
    DeparturesModule,
    ConnectionsModule,
    TrainsModule,
    AlertsModule,
    HealthModule,
    TicketingModule, // Also deletes expired codes and sessions.
    ExplainModule,
  ],
})
export class AppModule {}
