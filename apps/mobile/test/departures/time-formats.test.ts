import { regionSettings } from '../hardware';

/** The time formats of an app that starts on a phone with these settings. */
function formatsOn(locale, uses24hourClock) {
  const [languageCode, regionCode = null] = locale.split('-');
  Object.assign(regionSettings(), { languageCode, regionCode, uses24hourClock });
  jest.resetModules();
  require('@/i18n/setup');
  return require('@/lib/times');
}

const EVENING = '2027-01-06T17:42:00-05:00';

test.each([
  ['en-US', false, 'Wed, Jan 6, 5:42 PM'],
  ['en-US', true, 'Wed, Jan 6, 17:42'],
  ['en-GB', false, 'Wed 6 Jan, 5:42 PM'],
  ['en-GB', true, 'Wed 6 Jan, 17:42'],
  ['es-MX', true, 'Wed 6 Jan, 17:42'],
  ['ar-EG', false, 'Wed 6 Jan, 5:42 PM'],
  ['ja-JP', true, 'Wed, Jan 6, 17:42'],
  ['en-US', null, 'Wed, Jan 6, 5:42 PM'],
  ['de', null, 'Wed 6 Jan, 17:42'],
])('in %s, with the 24-hour setting %s, a time reads %s', (locale, setting, text) => {
  expect(formatsOn(locale, setting).formatDateTime(EVENING, 0)).toBe(text);
});

test('every hour of the 12-hour clock is the station’s, as Intl writes it', () => {
  const { formatTime } = formatsOn('en-US', false);
  const intl = new Intl.DateTimeFormat('en-US', { timeStyle: 'short', timeZone: 'Asia/Kolkata' });
  for (let hour = 0; hour < 24; hour += 1) {
    const iso = `2027-01-06T${String(hour).padStart(2, '0')}:05:00+05:30`;
    expect(formatTime(iso)).toBe(intl.format(new Date(iso)).replace(/\s/, ' '));
  }
});

test('a setting that changed while the app was in the background applies on return', () => {
  const { formatTime } = formatsOn('en-US', false);
  regionSettings().uses24hourClock = true;
  for (const [, listener] of require('react-native').AppState.addEventListener.mock.calls)
    listener('active');
  expect(formatTime(EVENING)).toBe('17:42');
});
