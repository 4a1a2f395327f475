import { readSettings } from './settings';

const production = { NODE_ENV: 'production', OPERATOR: 'mnr' };
const complete = {
  ...production,
  DATABASE_URL: 'postgres://127.0.0.1/rail',
  TICKET_SECRET: 's'.repeat(32),
};

test('production names everything that it lacks, at once', () => {
  expect(() => readSettings({ ...production, TICKET_OFFICE_URL: 'http://127.0.0.1' })).toThrow(
    /DATABASE_URL[^]*TICKET_SECRET[^]*TICKET_OFFICE_KEY[^]*SMTP_URL[^]*MAIL_FROM/,
  );
  expect(() => readSettings({ NODE_ENV: 'production' })).toThrow(
    /OPERATOR: required; one of gtfs, mnr, njt[^]*DATABASE_URL[^]*TICKET_SECRET/,
  );
  expect(() => readSettings({ ...complete, OPERATOR: 'gtfs' })).toThrow('GTFS_SOURCE: required');
});

test('production starts with PostgreSQL and its secret, but never on a shifted clock', () => {
  expect(readSettings(complete)).toMatchObject(complete);
  expect(() => readSettings({ ...complete, CLOCK_START: '2026-06-21T01:51:32Z' })).toThrow(
    'CLOCK_START: refused in production',
  );
});
