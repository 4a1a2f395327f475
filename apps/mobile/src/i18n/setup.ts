import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { backup } from './en/backup';
import { checkout } from './en/checkout';
import { common } from './en/common';
import { departures } from './en/departures';
import { explain } from './en/explain';
import { hints } from './en/hints';
import { maps } from './en/maps';
import { myTrain } from './en/myTrain';
import { passport } from './en/passport';
import { paywall } from './en/paywall';
import { recovery } from './en/recovery';
import { reminders } from './en/reminders';
import { settings } from './en/settings';
import { stations } from './en/stations';
import { tickets } from './en/tickets';
import { trip } from './en/trip';

const en = {
  account,
  backup,
  checkout,
  common,
  departures,
  explain,
  hints,
  maps,
  myTrain,
  passport,
  paywall,
  recovery,
  reminders,
  settings,
  stations,
  tickets,
  trip,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React draws every value as text.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
