import assert from 'node:assert/strict';
import { explainFactsOf } from '@/features/explain/model/facts';
import { advanceLeg, legStatus, legStops, tripLeg } from '@/features/myTrain/model/leg';
import {
  applyReminderChange,
  reminderDueMs,
  reminderChange,
} from '@/features/reminders/model/reminder';
import { tripDetailOf } from '@/features/trip/model/tripDetail';
import { isConfirmedDeparted } from '../../../packages/shared/src/rules/status';
import { tripFacts } from '../../../packages/shared/src/schemas/explain';

/** Opened from a row that can be boarded, the detail and Explain say what the row says. */
export function assertDetailMatchesBoard({ trips, boards }) {
  const rows = Object.values(boards).flatMap(({ departures }) => departures);
  for (const row of rows.filter(({ status }) => status !== 'Cancelled')) {
    const reply = trips.find(({ tripId }) => tripId === row.tripId);
    const { feed, updatedAt } = reply;
    const { trip, focus } = tripDetailOf(reply, row, { kept: false, feed, updatedAt });
    const facts = tripFacts.parse(explainFactsOf(trip, (id) => id, focus.seq));
    const onBoard = [row.stationId, row.status, row.delayMin];
    assert.deepEqual([focus.stationId, focus.status, focus.delayMin], onBoard);
    assert.deepEqual([facts.statusAt, facts.status, facts.delayMin], onBoard);
  }
}

/**
 * A rider who boards a train at its first stop, with a reminder for the stop at `index`. The result
 * takes each step of the day, checks the reminder and the ride against it, and gives their states.
 */
export function createRider(firstStep, train, index) {
  const first = firstStep.trips[train];
  const { stationId, seq, arrivesAt } = first.stops[index];
  let reminder = {
    tripId: first.tripId,
    stopStationId: stationId,
    stopSeq: seq,
    leadMin: 2,
    state: 'Scheduled',
    arrivesAt,
  };
  let ride = { leg: tripLeg(first, first.stops[0], first.stops[index]), state: 'running' };

  return ({ now, trips, trains }) => {
    const trip = trips[train];
    const stop = trip.stops[index];
    const real = trains[train].stops[index];
    const arrivalMs = Date.parse(stop.arrivesAt);
    reminder = applyReminderChange(reminder, reminderChange(reminder, trip, now));
    if (ride.state === 'running') ride = advanceLeg(ride.leg, trip, now);

    if (ride.state === 'arrived' || reminder.reason === 'passed' || reminder.finished)
      assert.ok(real.at < now, 'nothing ends before the train has really been there');
    if (isConfirmedDeparted(stop)) assert.notEqual(ride.state, 'running');
    if (stop.status === 'Cancelled') {
      assert.notEqual(reminder.state, 'Scheduled');
      assert.ok(legStatus(trip, legStops(ride.leg, trip)).disruption);
    } else if (!stop.passed && now < arrivalMs) {
      assert.notEqual(reminder.state, 'Stale');
      if (ride.state === 'running') assert.ok(ride.leg.endMs >= arrivalMs);
      if (stop.estimatedAt && arrivalMs - now > 7 * 60_000) {
        assert.equal(reminder.state, 'Scheduled');
        assert.ok(Math.abs(reminderDueMs(reminder) - (arrivalMs - 120_000)) < 120_000);
      }
    }
    return [reminder.state, ride.state];
  };
}
