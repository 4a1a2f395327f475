import fc from 'fast-check';
import { z } from 'zod';
import { ticketStatusAt, ticketIdOf } from './ticket-rules';

const SEEDED = { seed: 4 };
const moment = fc.integer({ min: 0, max: 50 });
const iso = (ms) => new Date(ms).toISOString();

test('a ticket’s id is a UUID that differs between tickets', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (a, b) => {
      expect(z.uuid().safeParse(ticketIdOf(a)).success).toBe(true);
      expect(ticketIdOf(a) === ticketIdOf(b)).toBe(a === b);
    }),
    SEEDED,
  );
});

test('a ticket’s id never changes, since phones and passes keep it', () => {
  expect(ticketIdOf('abc')).toBe('ba7816bf-8f01-8fea-a141-40de5dae2223');
});

test('time ends a Ready or Active ticket at its first end, and changes no other', () => {
  const status = fc.constantFrom('Ready', 'Active', 'Expired', 'Used', 'Refunded');
  fc.assert(
    fc.property(status, moment, moment, moment, (status, until, expiry, now) => {
      const activeUntil = status === 'Ready' ? null : iso(until);
      const over = { Ready: now >= expiry, Active: now >= expiry || now >= until }[status];
      expect(ticketStatusAt({ status, activeUntil, expiresAt: iso(expiry) }, now)).toBe(
        over ? 'Expired' : status,
      );
    }),
    SEEDED,
  );
});
