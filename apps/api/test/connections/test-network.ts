import { trainConnectionCheckReply, connectionsReply } from '@rail/shared/schemas/connections';
import { checkConnection } from '../../src/domain/connections/check-connection';
import { decodeConnectionId } from '../../src/domain/connections/connection-id';
import { buildConnections, buildDayConnections } from '../../src/domain/connections/connections';
import { TransferRules } from '../../src/domain/connections/transfer-rules';
import { createTestRailway, ms } from '../live/test-railway';

/** `trip(1, 'A 10:00', 'B 10:10')`, with stops as for `gtfsFiles`. */
export const trip = (number, ...stopTimes) => ({
  trip_id: number,
  trip_short_name: number,
  stopTimes,
});

export const transfer = (from_stop_id, to_stop_id, transfer_type, more = {}) => ({
  from_stop_id,
  to_stop_id,
  transfer_type,
  ...more,
});

export const update = (number, stopTimeUpdate, more = {}) => ({
  id: String(number),
  tripUpdate: { trip: { tripId: String(number), startDate: '20270105', ...more }, stopTimeUpdate },
});
export const delayed = (number, minutes, stopSequence = 1) =>
  update(number, [
    { stopSequence, arrival: { delay: minutes * 60 }, departure: { delay: minutes * 60 } },
  ]);
export const cancelled = (number) => update(number, [], { scheduleRelationship: 3 });

/** Such as `1 A 10:00 B 10:10, 2 B 10:15 C 10:30`. */
export const summary = ({ legs }) =>
  legs
    .map((leg) =>
      [
        leg.tripNumber,
        leg.fromStationId,
        leg.departsAt.slice(11, 16),
        leg.toStationId,
        leg.arrivesAt.slice(11, 16),
      ].join(' '),
    )
    .join(', ');

/** A test railway that also answers the three calls about connections. */
export async function createTestNetwork(
  trips,
  transfers = [],
  { changeMinutes = 5, ...feed } = {},
) {
  const files = { 'transfers.txt': transfers.length > 0 ? transfers : null };
  const railway = await createTestRailway({ trips, files, ...feed });
  const rules = new TransferRules(railway.timetable, changeMinutes * 60);
  const search = (fromStationId, toStationId, { now = '09:00', departAt, arriveBy } = {}) => {
    const times = { departAt: departAt && ms(departAt), arriveBy: arriveBy && ms(arriveBy) };
    const query = { fromStationId, toStationId, ...times };
    return connectionsReply.parse(buildConnections(railway.at(now), rules, query)).connections;
  };
  return Object.assign(railway, {
    rules,
    search,
    summaries: (...query) => search(...query).map(summary),
    dayPlan: (fromStationId, toStationId, date) =>
      buildDayConnections(railway.at('09:00'), rules, { fromStationId, toStationId }, date),
    check: (now, { id }) =>
      trainConnectionCheckReply
        .optional()
        .parse(checkConnection(railway.at(now), rules, decodeConnectionId(id))),
  });
}
