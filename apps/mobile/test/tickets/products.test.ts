import '@/i18n/setup';
import fc from 'fast-check';
import { mergeServerTicket } from '@/features/tickets/model/storedTicket';
import { findTicketToOffer, passSpansTrip } from '@/features/tickets/model/ticketOffer';
import { ridesToActivate, stackTickets } from '@/features/tickets/model/ticketStacks';
import { compareTicketViews, toTicketView } from '@/features/tickets/model/ticketView';
import { planExpiryNotices } from '@/features/tickets/notices/expiryNotices';
import { ACTIVE, ticket } from './samples';

const NOW = Date.parse(ACTIVE.activatedAt);
const PASS = { kind: 'Pass', product: 'Monthly pass' };
const ACTIVE_PASS = { ...PASS, ...ACTIVE, activeUntil: '2027-01-31T23:59:00-05:00' };
const HOMEWARD = { origin: 'Birch', destination: 'Alder' };
const expiresOn = (day) => ({ expiresAt: `2027-01-${day}T08:00:00-05:00` });
const station = (name) => ({ id: name.toLowerCase(), name });

/** Tickets T0, T1 and so on, as the app lists them. */
const viewsOf = (...tickets) =>
  tickets
    .map(({ otherAccount, ...fields }, n) =>
      toTicketView(
        { ...mergeServerTicket(undefined, ticket(n), {}), ...fields },
        { atLeast: NOW, likely: NOW },
        { otherAccount },
      ),
    )
    .sort(compareTicketViews);
const idsOf = (views) => views.map((view) => view.ticket.operatorTicketId);

describe('stacks of rides', () => {
  const roundTrip = (id) => ({ bundle: { id, size: 2 }, eitherDirection: true });
  const countsOf = (...tickets) =>
    stackTickets(viewsOf(...tickets)).map(({ views, total }) => [views.length, total]);

  test('like bundles share a card, and a return that has a fixed direction gets its own', () => {
    const [a, b] = [roundTrip('a'), roundTrip('b')];
    expect(countsOf({ ...a, ...ACTIVE }, a, b, { ...b, ...HOMEWARD })).toEqual([
      [1, null],
      [3, 4],
    ]);
    const fixed = { ...a, eitherDirection: false };
    expect(countsOf(fixed, { ...fixed, ...HOMEWARD })).toEqual([
      [1, 1],
      [1, 1],
    ]);
  });

  test('every ticket is on one card, and a stack spends its own like rides, the first to expire first', () => {
    const ride = fc.record({
      bundle: fc.constantFrom(undefined, { id: 'a', size: 10 }, { id: 'b', size: 10 }),
      status: fc.constantFrom('Ready', 'Ready', 'Ready', 'Refunded'),
      farePeriod: fc.constantFrom('Peak', 'OffPeak'),
      otherAccount: fc.constantFrom(false, false, true),
      expiresAt: fc.integer({ min: 10, max: 14 }).map((day) => expiresOn(day).expiresAt),
    });
    const property = fc.property(fc.array(ride, { minLength: 6, maxLength: 10 }), (rides) => {
      const all = viewsOf(...rides);
      const stacks = stackTickets(all);
      expect(idsOf(stacks.flatMap(({ views }) => views)).sort()).toEqual(idsOf(all).sort());
      for (const stack of stacks.filter(({ views }) => views.length > 1)) {
        const [spent] = ridesToActivate(stack, 1, [stack.views.at(-1).ticket.id]);
        for (const view of stack.views) {
          expect(view).toMatchObject({
            displayStatus: 'Ready',
            otherAccount: false,
            ticket: { farePeriod: spent.ticket.farePeriod },
          });
          expect(spent.endsMs).toBeLessThanOrEqual(view.endsMs);
        }
      }
    });
    fc.assert(property, { seed: 11 });
  });

  test('the ride that was picked goes first among equals, and a refused one blocks no other', () => {
    const ride = { bundle: { id: 'a', size: 10 } };
    const [stack] = stackTickets(viewsOf({ ...ride, setback: { kind: 'refused' } }, ride, ride));
    expect(idsOf(ridesToActivate(stack, 3, [ticket(2).id]))).toEqual(['T2', 'T1', 'T0']);
  });
});

describe('the ticket offered for Alder to Birch', () => {
  const trip = { from: station('Alder'), to: station('Birch'), departsMs: NOW + 600_000 };
  const offPeak = { farePeriod: 'OffPeak', ...expiresOn(10) };

  test.each([
    [
      'is the first to expire',
      [{}, expiresOn(20), { destination: 'Cedar', ...expiresOn(10) }],
      'T1',
    ],
    ['may be spelled otherwise', [{ origin: 'ÁLDER ' }], 'T0'],
    ['may be known by its station’s id', [{ origin: 'Alder Jct', originId: 'alder' }], 'T0'],
    [
      'is for the other direction only if the office says so',
      [HOMEWARD, { ...HOMEWARD, eitherDirection: true }],
      'T1',
    ],
    ['is a pass before a ride', [expiresOn(10), PASS], 'T1'],
    ['is none while a pass covers the trip', [{}, { ...ACTIVE_PASS, ...HOMEWARD }], undefined],
    ['is none while a ride is being checked', [{}, { intentDeadline: 1 }], undefined],
    [
      'is a ride if the pass ends before the train',
      [{}, { ...ACTIVE_PASS, activeUntil: '2027-01-06T08:05:00-05:00' }],
      'T0',
    ],
    [
      'is never next month’s or another account’s',
      [{ ...PASS, validFrom: '2027-02-01T00:00:00-05:00' }, { otherAccount: true }],
      undefined,
    ],
  ])('%s', (_, tickets, id) => {
    expect(
      findTicketToOffer(viewsOf(...tickets), { ...trip, peak: null })?.ticket.operatorTicketId,
    ).toBe(id);
  });

  test('is off-peak for a train known to be off-peak, or when there is no other', () => {
    const offered = (peak, ...tickets) =>
      findTicketToOffer(viewsOf(...tickets), { ...trip, peak }).ticket.farePeriod;
    expect(
      [true, null, false].map((peak) => offered(peak, offPeak, { farePeriod: 'Peak' })),
    ).toEqual(['Peak', 'Peak', 'OffPeak']);
    expect(offered(true, offPeak)).toBe('OffPeak');
  });

  test('a pass covers the stations between its own', () => {
    const stops = ['Zelkova', 'Alder', 'Ash', 'Birch', 'Cedar'].map(station);
    const covers = (origin, destination) => passSpansTrip({ origin, destination }, trip, stops);
    expect([
      covers('Zelkova', 'Cedar'),
      covers('Cedar', 'Alder'),
      covers('Zelkova', 'Ash'),
    ]).toEqual([true, true, false]);
  });
});

test('notices come on the evenings before unused rides expire and before a pass ends, and are few', () => {
  const views = viewsOf(
    expiresOn(20),
    expiresOn(20),
    ACTIVE_PASS,
    ACTIVE,
    { status: 'Used' },
    { otherAccount: true },
  );
  const notices = planExpiryNotices(views, NOW);
  expect(notices.map(({ atMs, title }) => [new Date(atMs).toISOString(), title])).toEqual([
    ['2027-01-17T23:00:00.000Z', '2 unused tickets expire soon'],
    ['2027-01-19T23:00:00.000Z', '2 unused tickets expire soon'],
    ['2027-01-28T23:00:00.000Z', 'Your pass ends soon'],
    ['2027-01-30T23:00:00.000Z', 'Your pass ends soon'],
  ]);
  expect(notices[0].body).toBe('One-way, Alder to Birch: good until Wed 20 Jan, 08:00.');

  const soon = (expiresAt) =>
    planExpiryNotices(viewsOf({ expiresAt }), NOW).map(({ atMs }) => atMs);
  expect(soon('2027-01-06T18:00:00-05:00')).toEqual([Date.parse('2027-01-06T16:00:00-05:00')]);
  const many = Array.from({ length: 20 }, (_, n) => expiresOn(10 + n));
  expect(planExpiryNotices(viewsOf(...many), NOW)).toHaveLength(16);
});
