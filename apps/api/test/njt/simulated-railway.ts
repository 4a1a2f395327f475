import { serviceDatesAround } from '../../src/domain/runs/day-index';
import { groupBy } from '../../src/domain/group-by';
import { stationFromName } from '../../src/operators/njt/stations';
import { fakeRailData, formatRailDataTime, UNKNOWN_TRAIN } from './raildata-server';

const MINUTE = 60_000;

export const isCancelled = ({ number }) => number % 53 === 0;
/** One train in five runs late, by up to 27 minutes, and loses the time as it goes. */
const delayOf = ({ number, stopTimes }, index) =>
  number % 5 === 0 ? ((number % 28) * MINUTE * (index + 1)) / stopTimes.length : 0;

/** A RailData service whose trains follow a timetable around the clock's day. */
export function simulatedRailway(timetable, stationList, clock) {
  const names = new Map(timetable.stations.map(({ id, name }) => [id, name]));
  const trains = serviceDatesAround(timetable, clock.now())
    .flatMap((date) => timetable.runsOn(date))
    .map((run) => ({
      ...run,
      stopTimes: run.stopTimes.map((stopTime, index) => ({
        ...stopTime,
        run,
        leaves: stopTime.departure + delayOf(run, index),
      })),
    }));
  for (const run of trains)
    [run.leaves, run.ends] = [run.stopTimes[0].leaves, run.stopTimes.at(-1).leaves];
  const byNumber = groupBy(trains, ({ number }) => number);
  const departures = trains
    .flatMap(({ stopTimes }) => stopTimes.slice(0, -1))
    .sort((a, b) => a.leaves - b.leaves);
  const byStation = groupBy(departures, ({ stationId }) => stationId);
  const stationIds = new Map(
    stationList.map((one) => [one.STATION_2CHAR, stationFromName(one.STATIONNAME).id]),
  );
  const lateness = (stopTime) => String(Math.round((stopTime.leaves - stopTime.departure) / 1000));

  const isMoving = (run) =>
    run.leaves <= clock.now() && clock.now() <= run.ends + 5 * MINUTE && !isCancelled(run);

  return fakeRailData({
    getStationList: () => stationList,
    getVehicleData: () =>
      trains.filter(isMoving).map(({ number, stopTimes }) => {
        const now = clock.now();

        const next = stopTimes.find(({ leaves }) => leaves > now) ?? stopTimes.at(-1);
        return {
          ID: number,
          LAST_MODIFIED: formatRailDataTime(now),
          SEC_LATE: lateness(next),
          NEXT_STOP: names.get(next.stationId),
        };
      }),
    getTrainSchedule19Rec: ({ station }) => ({
      ITEMS: byStation
        .get(stationIds.get(station))
        .filter(({ leaves }) => leaves > clock.now())
        .slice(0, 19)
        .map((stopTime) => ({
          TRAIN_ID: stopTime.run.number.padStart(4, '0'),
          SCHED_DEP_DATE: formatRailDataTime(stopTime.departure),
          SEC_LATE: lateness(stopTime),
          STATUS: isCancelled(stopTime.run) ? 'CANCELLED' : ' ',
          TRACK: stopTime.leaves - clock.now() < 10 * MINUTE || station !== 'NY' ? '7' : '',
        })),
    }),
    getTrainStopList({ train }) {
      const run = byNumber
        .get(train.replace(/^0+/, ''))
        ?.find(({ stopTimes }) => stopTimes.at(-1).leaves > clock.now() - 60 * MINUTE);
      if (!run) return UNKNOWN_TRAIN;
      const STOPS = run.stopTimes.map(({ stationId, departure, leaves }, index) => ({
        STATIONNAME: names.get(stationId),
        TIME: formatRailDataTime(index === 0 ? departure : leaves),
        DEP_TIME: formatRailDataTime(index === 0 ? leaves : departure),
        DEPARTED:
          index > 0 &&
          index < run.stopTimes.length - 1 &&
          leaves <= clock.now() &&
          !isCancelled(run)
            ? 'YES'
            : 'NO',
        STOP_STATUS: isCancelled(run) ? 'CANCELLED' : 'OnTime',
      }));
      return { LINECODE: run.lineId, DESTINATION: STOPS.at(-1).STATIONNAME, STOPS };
    },
  });
}
