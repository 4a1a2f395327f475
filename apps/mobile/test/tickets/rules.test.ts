import AsyncStorage from '@react-native-async-storage/async-storage';
import '@/i18n/setup';
import fc from 'fast-check';
import { ActivationDesk } from '@/features/tickets/activation/activationDesk';
import { batchesOf, planOf, windowOf } from '@/features/tickets/model/activationPlan';
import { afterReport } from '@/features/tickets/model/heldTicket';
import { lookOf } from '@/features/tickets/model/look';
import { outcomeOf } from '@/features/tickets/model/outcome';
import { inDisplayOrder, judge } from '@/features/tickets/model/standing';
import { countdownOf, endText } from '@/features/tickets/model/wording';
import { TicketStore } from '@/features/tickets/storage/ticketStore';
import { cipher } from '@/services/cipher';
import { openDatabase } from '@/services/database';
import { keychain } from '@/services/keychain';
import { carriedTo, timeOf, toldBy } from '@/services/reckoning';
import { ACTIVE, ticket } from './samples';

const HOUR = 3_600_000;
const EIGHT = Date.parse(ACTIVE.activatedAt);
const held = (n, fields) => ({ ...afterReport(undefined, ticket(n), {}), ...fields });
const at = (ms) => ({ atLeast: ms, likely: ms, setBack: false });

describe('the clock', () => {
  const synced = toldBy({ at: { wallMs: 5, steadyMs: 0 }, offsetMs: 0, atLeast: 0 }, EIGHT);
  const after = (known, { awake = 0, asleep = 0, setBy = 0, watched = false }) => {
    const { wallMs, steadyMs } = known.at;
    const clocks = { wallMs: wallMs + awake + asleep + setBy, steadyMs: steadyMs + awake };
    return carriedTo(known, clocks, watched);
  };

  test('Field case 28: whatever is done to the phone’s clock, only time that passed ends a ticket', () => {
    const spell = fc.record({
      awake: fc.nat(HOUR),
      asleep: fc.nat(HOUR),
      setBy: fc.constantFrom(0, 24 * HOUR, -24 * HOUR),
    });
    const property = fc.property(fc.array(spell), (spells) => {
      let [known, trueMs, wasExpired] = [synced, EIGHT, false];
      for (const each of spells) {
        known = after(known, each);
        trueMs += each.awake + each.asleep;
        const expired = judge(held(1, ACTIVE), timeOf(known)).standing === 'Expired';
        expect(expired).toBe(wasExpired || (expired && trueMs >= Date.parse(ACTIVE.activeUntil)));
        wasExpired = expired;
      }
    });
    fc.assert(property, { seed: 28 });
  });

  test('a change made while the app is in front leaves the countdown alone', () => {
    for (const setBy of [24 * HOUR, -24 * HOUR])
      expect(timeOf(after(synced, { awake: 1000, setBy, watched: true }))).toEqual(
        at(EIGHT + 1000),
      );
  });

  test('time asleep counts down, but past the end it is only in doubt until the server confirms it', () => {
    expect(timeOf(after(synced, { asleep: HOUR })).likely).toBe(EIGHT + HOUR);
    const late = after(synced, { asleep: 3 * HOUR });
    const doubted = judge(held(1, ACTIVE), timeOf(late));
    expect(doubted).toMatchObject({ standing: 'Active', caveat: 'maybeOver' });
    expect(lookOf(doubted)).toMatchObject({ label: 'Active, time unconfirmed', tone: 'warning' });
    expect(judge(held(1, ACTIVE), timeOf(toldBy(late, EIGHT + 3 * HOUR))).standing).toBe('Expired');
  });

  test('a slow reply does not turn the time back, but a corrected server does', () => {
    expect(timeOf(toldBy(synced, EIGHT - 9000))).toEqual(at(EIGHT));
    expect(timeOf(toldBy(synced, EIGHT - HOUR))).toEqual(at(EIGHT - HOUR));
  });
});

test('a ticket ends at its expiry or the end of its window, whichever is first', () => {
  const cutShort = held(1, { ...ACTIVE, expiresAt: '2027-01-06T09:00:00-05:00' });
  expect(judge(cutShort, at(EIGHT + HOUR - 1)).standing).toBe('Active');
  expect(endText(judge(cutShort, at(EIGHT + HOUR)), EIGHT)).toBe('Ended today, 09:00');
  const expiry = Date.parse(ticket(2).expiresAt);
  expect(judge(held(2), at(expiry - 73 * HOUR)).caveat).toBeNull();
  expect(judge(held(2), at(expiry - 72 * HOUR)).caveat).toBe('expiresSoon');
  expect(endText(judge(held(2), at(expiry)), expiry)).toBe('Expired unused today, 08:00');
});

test('a countdown ticks in seconds, is spoken in words, and reads as days for a pass', () => {
  const left = (activeUntil) =>
    countdownOf(judge(held(1, { ...ACTIVE, activeUntil }), at(EIGHT)), EIGHT);
  expect(left('2027-01-06T10:01:05-05:00')).toEqual({
    text: '2:01:05',
    spoken: '2 hours 1 minute left',
  });
  expect(left('2027-01-06T08:00:09-05:00').text).toBe('00:09');
  expect(left('2027-02-02T09:00:00-05:00').text).toBe('27 days');
});

test('cards run from Active to ended, the most urgent first', () => {
  const tickets = [
    held(1, { status: 'Used' }),
    held(2),
    held(3, { expiresAt: '2027-01-07T08:00:00-05:00' }),
    held(4, { intentDeadline: 1 }),
    held(5, ACTIVE),
  ];
  const ordered = tickets.map((each) => judge(each, at(EIGHT))).sort(inDisplayOrder);
  expect(ordered.map(({ ticket }) => ticket)).toEqual(tickets.reverse());
});

test('Confirm states the real end, and notices mixed routes and a like ticket running', () => {
  const zone = { localTime: ACTIVE.activatedAt, clockChanges: [] };
  const summerExpiry = held(1, { expiresAt: '2027-04-01T08:00:00-04:00' });
  expect(windowOf(summerExpiry, EIGHT, zone).endsAt).toBe(ACTIVE.activeUntil);
  const expiresAt = '2027-01-06T08:30:00-05:00';
  expect(windowOf(held(1, { expiresAt }), EIGHT, zone)).toMatchObject({
    cutShort: true,
    endsAt: expiresAt,
  });

  const homeward = judge(held(2, { ...ACTIVE, origin: 'Birch', destination: 'Alder' }), at(EIGHT));
  const elsewhere = held(3, { destination: 'Cedar', riders: 2 });
  expect(planOf([held(1), elsewhere], [homeward])).toEqual({
    riders: 3,
    mixedRoutes: true,
    running: homeward,
  });
  expect(planOf([elsewhere], [homeward])).toEqual({ riders: 2, mixedRoutes: false });
});

test('Confirm counts like tickets together, the first to end on top', () => {
  const chosen = [held(1, { activeMinutes: 600 }), held(2), held(3, { riders: 2 }), held(4)];
  const batches = batchesOf(chosen, EIGHT, undefined);
  expect(batches.map(({ ticket, count }) => [ticket.activeMinutes, ticket.riders, count])).toEqual([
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
])('a batch of %j at turn %d reads "%s"', (standings, current, label) => {
  expect(outcomeOf(standings, current).label).toBe(label);
});

test('a window across a clock change ends by the new clock, and an unknown offset gives no time', () => {
  const zone = {
    localTime: '2027-03-14T00:00:00-05:00',
    clockChanges: ['2027-03-14T03:00:00-04:00', '2027-11-07T01:00:00-05:00'],
  };
  const lasting = held(1, { expiresAt: '2028-01-01T00:00:00-05:00' });
  const endFrom = (now) => windowOf(lasting, Date.parse(now), zone).endsAt;
  expect(endFrom('2027-03-13T23:14:00-05:00')).toBe('2027-03-14T01:59:00-05:00');
  expect(endFrom('2027-03-14T00:30:00-05:00')).toBe('2027-03-14T04:15:00-04:00');
  expect(endFrom('2027-11-07T00:30:00-04:00')).toBe('2027-11-07T02:15:00-05:00');
  expect(windowOf(lasting, EIGHT, undefined).endsAt).toBeNull();
});

test('a phone that sleeps in the middle of a batch does not send the rest on waking', async () => {
  const store = new TicketStore({ openDatabase, keychain, cipher, notes: AsyncStorage });
  const tickets = [ticket(1), ticket(2)];
  await store.receive(tickets);
  let nowMs = EIGHT;
  const reading = (id, fields) => ({
    tickets: [{ ...tickets.find((each) => each.id === id), ...fields }],
    readAt: nowMs,
  });
  const calls = {
    readOne: async (id) => reading(id),
    activate: jest.fn(async (id) => ((nowMs += HOUR), reading(id, ACTIVE))),
  };
  const attempts = [];
  const desk = new ActivationDesk({ store, calls, wallMs: () => nowMs });
  await desk.activate([tickets[0].id, tickets[1].id], (_, { kind }) => attempts.push(kind));
  expect(attempts).toEqual(['decided', 'interrupted']);
  expect(calls.activate).toHaveBeenCalledTimes(1);
});
