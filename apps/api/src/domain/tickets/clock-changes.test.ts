import { clockChangesAfter } from './clock-changes';

test.each([
  ['America/New_York', '2027-03-14T01:59:59-05:00', '2027-03-14T03:00:00-04:00'],
  ['America/New_York', '2027-03-14T03:00:00-04:00', '2027-11-07T01:00:00-05:00'],
  ['Australia/Lord_Howe', '2027-01-06T08:00:00+11:00', '2027-04-04T01:30:00+10:30'],
  ['Asia/Singapore', '2027-01-06T08:00:00+08:00', undefined],
])('in %s, the first clock change after %s is %s', (zone, now, next) => {
  expect(clockChangesAfter(Date.parse(now), zone)[0]).toBe(next);
});
