import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';

interface Region {
  uses24HourClock: boolean;
  /** `6 Jan` and not `Jan 6`. */
  dayBeforeMonth: boolean;
}

function readRegion(): Region {
  const [{ languageCode, regionCode }] = getLocales();
  const locale = [languageCode ?? 'en', regionCode].filter(Boolean).join('-');
  const sample = (options: Intl.DateTimeFormatOptions): string =>
    new Date(2000, 10, 22, 17).toLocaleString(`${locale}-u-ca-gregory-nu-latn`, options);
  const date = sample({ day: 'numeric', month: 'numeric' });
  return {
    // A browser does not tell the system's setting, so there the region decides.
    uses24HourClock:
      getCalendars()[0].uses24hourClock ?? sample({ hour: 'numeric' }).includes('17'),
    dayBeforeMonth: date.indexOf('22') < date.indexOf('11'),
  };
}

/** How the phone writes times and dates. A memoized view that shows a time subscribes to this. */
export const useRegionalFormats = create(readRegion);

// The app keeps running while the rider changes these settings.
AppState.addEventListener('change', (state) => {
  if (state === 'active') useRegionalFormats.setState(readRegion());
});
