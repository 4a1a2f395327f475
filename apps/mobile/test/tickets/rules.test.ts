import AsyncStorage from '@react-native-async-storage/async-storage';
import '@/i18n/setup';
import fc from 'fast-check';
import { TicketActivator } from '@/features/tickets/activation/ticketActivator';
import {
  groupForActivation,
  activationPlanOf,
  activationWindowOf,
} from '@/features/tickets/model/activationPlan';
import { mergeServerTicket } from '@/features/tickets/model/storedTicket';
import { ticketAppearanceOf } from '@/features/tickets/model/ticketAppearance';
import { activationSummaryOf } from '@/features/tickets/model/activationSummary';
import { compareTicketViews, toTicketView } from '@/features/tickets/model/ticketView';
import { cardCaption, ticketCountdownOf, ticketEndText } from '@/features/tickets/model/ticketText';
import { TicketStore } from '@/features/tickets/storage/ticketStore';
import { cipher } from '@/platform/cipher';
import { openDatabase } from '@/platform/database';
import { keychain } from '@/platform/keychain';
import {
  advanceClock,
  advanceClockToServer,
  estimateServerTime,
  syncClockToServer,
} from '@/lib/clockSync';
import { ACTIVE, ticket } from './samples';

const HOUR = 3_600_000;
const EIGHT_AM = Date.parse(ACTIVE.activatedAt);
const stored = (n, fields) => ({ ...mergeServerTicket(undefined, ticket(n), {}), ...fields });
const requireAccountId = async () => 'account';
const at = (ms) => ({ atLeast: ms, likely: ms, setBack: false });

describe('the clock', () => {
  const synced = syncClockToServer(
    { at: { wallMs: 5, monotonicMs: 0 }, offsetMs: 0, atLeast: 0 },
    EIGHT_AM,
  );
  const after = (known, { awake = 0, asleep = 0, setBy = 0, watched = false }) => {
    const { wallMs, monotonicMs } = known.at;
    const clocks = { wallMs: wallMs + awake + asleep + setBy, monotonicMs: monotonicMs + awake };
    return advanceClock(known, clocks, watched);
  };

  test('Field case 28: whatever is done to the phone’s clock, only time that passed ends a ticket for certain', () => {
    const period = fc.record({
      awake: fc.nat(HOUR),
      asleep: fc.nat(HOUR),
      setBy: fc.constantFrom(0, 24 * HOUR, -24 * HOUR),
    });
    const property = fc.property(fc.array(period), (periods) => {
      let [known, trueMs, wasExpired] = [synced, EIGHT_AM, false];
      for (const each of periods) {
        known = after(known, each);
        trueMs += each.awake + each.asleep;
        const { displayStatus, warning } = toTicketView(
          stored(1, ACTIVE),
          estimateServerTime(known),
        );
        const expired = displayStatus === 'Expired' && warning === null;
        expect(expired).toBe(wasExpired || (expired && trueMs >= Date.parse(ACTIVE.activeUntil)));
        wasExpired = expired;
      }
    });
    fc.assert(property, { seed: 28 });
  });

  test('a change made while the app is in front leaves the countdown alone', () => {
    for (const setBy of [24 * HOUR, -24 * HOUR])
      expect(estimateServerTime(after(synced, { awake: 1000, setBy, watched: true }))).toEqual(
        at(EIGHT_AM + 1000),
      );
  });

  test('time asleep counts down, but past the end the time is unconfirmed until the server answers', () => {
    expect(estimateServerTime(after(synced, { asleep: HOUR })).likely).toBe(EIGHT_AM + HOUR);
    const late = after(synced, { asleep: 3 * HOUR });
    const unconfirmed = toTicketView(stored(1, ACTIVE), estimateServerTime(late));
    expect(unconfirmed).toMatchObject({ displayStatus: 'Expired', warning: 'endUnconfirmed' });
    expect(ticketAppearanceOf(unconfirmed)).toMatchObject({
      label: 'Expired, time unconfirmed',
      tone: 'warning',
    });
    const displayedAt = (ms) =>
      toTicketView(stored(1, ACTIVE), estimateServerTime(syncClockToServer(late, ms)));
    expect(displayedAt(EIGHT_AM + 3 * HOUR)).toMatchObject({
      displayStatus: 'Expired',
      warning: null,
    });
    expect(displayedAt(EIGHT_AM + HOUR)).toMatchObject({ displayStatus: 'Active', warning: null });
  });

  test('a reply that may come from a cache never turns either time back', () => {
    const property = fc.property(
      fc.nat(HOUR),
      fc.integer({ min: -HOUR, max: 2 * HOUR }),
      (asleep, sentAt) => {
        const time = estimateServerTime(
          advanceClockToServer(after(synced, { asleep }), EIGHT_AM + sentAt),
        );
        expect(time.atLeast).toBe(EIGHT_AM + Math.max(0, sentAt));
        expect(time.likely).toBe(EIGHT_AM + Math.max(asleep, sentAt));
      },
    );
    fc.assert(property, { seed: 28 });
  });

  test('a slow reply does not turn the time back, but a corrected server does', () => {
    expect(estimateServerTime(syncClockToServer(synced, EIGHT_AM - 9000))).toEqual(at(EIGHT_AM));
    expect(estimateServerTime(syncClockToServer(synced, EIGHT_AM - HOUR))).toEqual(
      at(EIGHT_AM - HOUR),
    );
  });
});

test('a ticket ends at its expiry or the end of its window, whichever is first', () => {
  const cutShort = stored(1, { ...ACTIVE, expiresAt: '2027-01-06T09:00:00-05:00' });
  expect(toTicketView(cutShort, at(EIGHT_AM + HOUR - 1)).displayStatus).toBe('Active');
  expect(ticketEndText(toTicketView(cutShort, at(EIGHT_AM + HOUR)), EIGHT_AM)).toBe(
    'Ended today, 09:00',
  );
  const expiry = Date.parse(ticket(2).expiresAt);
  expect(toTicketView(stored(2), at(expiry - 73 * HOUR)).warning).toBeNull();
  expect(toTicketView(stored(2), at(expiry - 72 * HOUR)).warning).toBe('expiresSoon');
  expect(ticketEndText(toTicketView(stored(2), at(expiry)), expiry)).toBe(
    'Expired unused today, 08:00',
  );
});

test('a date in another year gives its year', () => {
  const view = toTicketView(stored(1, { expiresAt: '2028-01-09T08:00:00-05:00' }), at(EIGHT_AM));
  expect(cardCaption(view, EIGHT_AM)).toMatch(/Expires Sun\s9\sJan\s2028$/);
  expect(ticketEndText(view, EIGHT_AM)).toBe('Expires Sun 9 Jan 2028, 08:00');
  expect(ticketEndText(toTicketView(stored(1), at(EIGHT_AM)), EIGHT_AM)).toBe(
    'Expires Fri 5 Feb, 08:00',
  );
});

test('a countdown ticks in seconds, is spoken in words, and reads as days for a pass', () => {
  const left = (activeUntil) =>
    ticketCountdownOf(toTicketView(stored(1, { ...ACTIVE, activeUntil }), at(EIGHT_AM)), EIGHT_AM);
  expect(left('2027-01-06T10:01:05-05:00')).toEqual({
    text: '2:01:05',
    spoken: '2 hours 1 minute left',
  });
  expect(left('2027-01-06T08:00:09-05:00').text).toBe('00:09');
  expect(left('2027-02-02T09:00:00-05:00').text).toBe('27 days');
});

test('cards run from Active to ended, the most urgent first', () => {
  const tickets = [
    stored(1, { status: 'Used' }),
    stored(2),
    stored(3, { expiresAt: '2027-01-07T08:00:00-05:00' }),
    stored(4, { intentDeadline: 1 }),
    stored(5, ACTIVE),
  ];
  const ordered = tickets.map((each) => toTicketView(each, at(EIGHT_AM))).sort(compareTicketViews);
  expect(ordered.map(({ ticket }) => ticket)).toEqual(tickets.reverse());
});

test('Confirm states the real end, and notices mixed routes and a like ticket running', () => {
  const zone = { localTime: ACTIVE.activatedAt, clockChanges: [] };
  const summerExpiry = stored(1, { expiresAt: '2027-04-01T08:00:00-04:00' });
  expect(activationWindowOf(summerExpiry, EIGHT_AM, zone).endsAt).toBe(ACTIVE.activeUntil);
  const expiresAt = '2027-01-06T08:30:00-05:00';
  expect(activationWindowOf(stored(1, { expiresAt }), EIGHT_AM, zone)).toMatchObject({
    cutShort: true,
    endsAt: expiresAt,
  });

  const homeward = toTicketView(
    stored(2, { ...ACTIVE, origin: 'Birch', destination: 'Alder' }),
    at(EIGHT_AM),
  );
  const elsewhere = stored(3, { destination: 'Cedar', riders: 2 });
  expect(activationPlanOf([stored(1), elsewhere], [homeward])).toEqual({
    riders: 3,
    mixedRoutes: true,
    alreadyActive: homeward,
  });
  expect(activationPlanOf([elsewhere], [homeward])).toEqual({ riders: 2, mixedRoutes: false });
});

test('Confirm counts like tickets together, the first to end on top', () => {
  const chosen = [
    stored(1, { activeMinutes: 600 }),
    stored(2),
    stored(3, { riders: 2 }),
    stored(4),
  ];
  const groups = groupForActivation(chosen, EIGHT_AM, undefined);
  expect(groups.map(({ ticket, count }) => [ticket.activeMinutes, ticket.riders, count])).toEqual([
    [165, 1, 2],
    [165, 2, 1],
    [600, 1, 1],
  ]);
});

test.each([
  [['Active', 'Ready'], 1, 'Activating 2 of 2'],
  [['Active', 'Active'], -1, '2 tickets are active'],
  [['Active', 'Checking'], -1, '1 active, 1 being checked'],
  [['Ready', 'Refunded'], -1, 'None of these tickets is active'],
])('a batch of %j at turn %d reads "%s"', (statuses, current, label) => {
  expect(activationSummaryOf(statuses, current).label).toBe(label);
});

test('a window across a clock change ends by the new clock, and an unknown offset gives no time', () => {
  const zone = {
    localTime: '2027-03-14T00:00:00-05:00',
    clockChanges: ['2027-03-14T03:00:00-04:00', '2027-11-07T01:00:00-05:00'],
  };
  const lasting = stored(1, { expiresAt: '2028-01-01T00:00:00-05:00' });
  const endFrom = (now) => activationWindowOf(lasting, Date.parse(now), zone).endsAt;
  expect(endFrom('2027-03-13T23:14:00-05:00')).toBe('2027-03-14T01:59:00-05:00');
  expect(endFrom('2027-03-14T00:30:00-05:00')).toBe('2027-03-14T04:15:00-04:00');
  expect(endFrom('2027-11-07T00:30:00-04:00')).toBe('2027-11-07T02:15:00-05:00');
  expect(activationWindowOf(lasting, EIGHT_AM, undefined).endsAt).toBeNull();
});

test('a phone that sleeps in the middle of a batch does not send the rest on waking', async () => {
  const store = new TicketStore({ openDatabase, keychain, cipher, keyValueStorage: AsyncStorage });
  const tickets = [ticket(1), ticket(2)];
  await store.receive(tickets, 'account');
  let nowMs = EIGHT_AM;
  const statusResult = (id, fields) => ({
    tickets: [{ ...tickets.find((each) => each.id === id), ...fields }],
    readAt: nowMs,
    accountId: 'account',
  });
  const calls = {
    readOne: async (id) => statusResult(id),
    activate: jest.fn(async (id) => ((nowMs += HOUR), statusResult(id, ACTIVE))),
  };

  const activator = new TicketActivator({
    store,
    api: calls,
    requireAccountId,
    deviceNowMs: () => nowMs,
  });
  await activator.activate([tickets[0].id, tickets[1].id]);
  const attempts = activator.batches.state
    .getState()
    .batches[0].steps.map(({ attempt }) => attempt.kind);
  expect(attempts).toEqual(['decided', 'interrupted']);
  expect(calls.activate).toHaveBeenCalledTimes(1);
});

test('Stop holds back a ticket whose status is being read, and cannot take back one that is sent', async () => {
  const store = new TicketStore({ openDatabase, keychain, cipher, keyValueStorage: AsyncStorage });
  const tickets = [ticket(3), ticket(4), ticket(5)];
  const ids = tickets.map(({ id }) => id);
  await store.receive(tickets, 'account');
  const reply = (id, fields) => ({
    tickets: [{ ...tickets[ids.indexOf(id)], ...fields }],
    readAt: EIGHT_AM,
    accountId: 'account',
  });
  const api = {
    readOne: async (id) => (id === ids[0] && activator.stop([id]), reply(id)),
    activate: jest.fn(async (id) => (activator.stop(ids), reply(id, ACTIVE))),
  };
  const activator = new TicketActivator({
    store,
    api,
    requireAccountId,
    deviceNowMs: () => EIGHT_AM,
  });
  await Promise.all([activator.activate(ids), activator.activate(ids.slice(1))]);
  const steps = activator.batches.state.getState().batches.flatMap((batch) => batch.steps);
  expect(steps.map(({ attempt }) => attempt.kind)).toEqual(['stopped', 'decided', 'stopped']);
  expect(api.activate.mock.calls.map(([id]) => id)).toEqual([ids[1]]);
});

test('a ticket that the office leaves out is Checking only if an activation was sent', () => {
  const statusAfter = (intentDeadline, noActivationSent) => {
    const reply = { ...ticket(1), activationPending: true, noActivationSent };
    const merged = mergeServerTicket(stored(1, { intentDeadline }), reply, { readAt: EIGHT_AM });
    return toTicketView(merged, at(EIGHT_AM)).displayStatus;
  };
  expect(statusAfter(null, true)).toBe('Ready');
  expect(statusAfter(null, undefined)).toBe('Checking');
  expect(statusAfter(EIGHT_AM - HOUR, true)).toBe('Checking');
});
