import { withTimetableIndexes } from '../../domain/timetable/build-indexes';
import { daySetOf, type ServiceCalendar } from '../../domain/timetable/day-set';
import { NO_INDEX, PART_COLUMNS, TRANSFER_COLUMNS } from '../../domain/timetable/packed';
import type { PackedTimetable } from '../../domain/timetable/packed';
import { splitTrainKey, trainKey } from '../../domain/timetable/run-id';
import type { ScheduledRun, ScheduledStopTime } from '../../domain/timetable/timetable';
import { GrowableIntTable } from './gtfs/packing';

type UnchangedField =
  | ('edition' | 'agencyName' | 'timeZone' | 'firstDate' | 'lastDate' | 'lookBackDays')
  | ('stations' | 'lines' | 'stops' | 'texts' | 'shapePoints' | 'shapeBounds' | 'shapeIdsByLine');

/** An edition as releases 0.1.0 and 0.2.0 stored it. These field names are on users' disks. */
export interface EditionFormat1 extends Pick<PackedTimetable, UnchangedField> {
  routes: { id: string; lineId: string }[];
  services: ServiceCalendar[];
  trips: Omit<PackedTimetable['trips'], 'firstStopTime' | 'stopTimeCount' | 'flags'> &
    Record<'firstCall' | 'callCount', Int32Array>;
  calls: Omit<PackedTimetable['stopTimes'], 'details'>;
  inherited?: (Omit<ScheduledRun, 'stopTimes'> & { calls: ScheduledStopTime[] })[];
}

/** The same trains in the current format. Transfers and notes come with the next read of the source. */
export function upgradeEdition(old: EditionFormat1): PackedTimetable {
  const { calls: stopTimes, trips, routes, services, inherited, ...unchanged } = old;
  const { firstCall, callCount, ...tripColumns } = trips;
  return withTimetableIndexes({
    ...unchanged,
    agencyIds: [],
    otherAgencyIds: [],
    wallClockTimes: false,
    routes: routes.map((route) => ({ ...route, type: 2, mode: 'Rail' })),
    services: services.map(daySetOf),
    details: [],
    trips: {
      ...tripColumns,
      firstStopTime: firstCall,
      stopTimeCount: callCount,
      flags: new Int32Array(firstCall.length),
    },
    stopTimes: { ...stopTimes, details: new Int32Array(stopTimes.seq.length).fill(NO_INDEX) },
    parts: new GrowableIntTable(PART_COLUMNS).finish(),
    transfers: new GrowableIntTable(TRANSFER_COLUMNS).finish(),
    report: { warnings: [], shareWithoutStopTimes: 0, shareWithoutDates: 0 },
    inherited: inherited?.map(({ calls: stopTimes, ...run }) => ({
      ...run,
      // Format 1 gave a train with no number its trip id. Such a run's key has three parts.
      number: splitTrainKey(trainKey(run.id)).length === 3 ? '' : run.number,
      stopTimes,
    })),
  });
}
