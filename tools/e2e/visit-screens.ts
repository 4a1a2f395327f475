import { chooseStation, departureRow } from './board-helpers';
import { expect } from './fixtures';
import { subscribe } from './account-helpers';
import { button, getData, tab } from './page-helpers';

/** Visits every screen and sheet about trains on the stand-in, and calls `onScreen` with each one's name. */
export async function visitTrainScreens(page, server, onScreen) {
  const { maySkip, mayAdd } = await getData(server, '/stand-in/examples');
  const tap = (name) => button(page, name).first().click();
  const see = async (name, text) => {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await onScreen(name);
  };
  const visit = async (opener, name, text, closer) => {
    await tap(opener);
    await see(name, text);
    await tap(closer);
  };

  await page.goto('/');
  await see('first-launch', 'Demo data');
  await tap('Find a station');
  await visit(/to favorites$/, 'picker', 'Favorites', 'Back');
  await chooseStation(page, 'From', mayAdd.stationName);
  await see('board', 'May also stop here');
  await tap(/^May also stop – Unconfirmed/);
  await see('trip-may-add', 'Not an official stop');
  await tap('Back');

  await chooseStation(page, 'From', 'Larkhaven Union');
  await chooseStation(page, 'To', 'Vesper Lake');
  await visit(/Change at Wrenfield/, 'connection', / to spare$/, 'Back');
  await chooseStation(page, 'To', maySkip.stationName);
  await see('board-from-to', /^Arrives/);
  await visit('Timetable', 'timetable', /^Planned times/, 'Back');
  await visit(/^Alerts/, 'alerts', /^Until|^From|^No service|^No alerts on your way/, 'Back');
  await departureRow(page, maySkip).click();
  await see('trip', 'May skip – Unconfirmed');
  await visit(/May skip – Unconfirmed/, 'evidence', 'Did not stop', 'Close');
  await tap('Back');

  await tap(/^Recently departed/);
  await subscribe(page);
  await see('departed', /in the last 60 minutes/);
  await tap('Back');
  await departureRow(page, maySkip).click();
  await expect(page.getByTestId('drawn-map')).toBeAttached();
  await onScreen('trip-map');
  await visit('Remind me', 'remind', 'Choose a stop', 'Close');
  await visit('Explain', 'explain', /^Built only/, 'Close');
  await tap('Back');
  // Boarding can be confirmed only on a train that leaves soon.
  await tap(/^Next train/);
  await tap('I’m on this train');
  await see('ride', 'Where will you get off?');
  await page.getByRole('dialog').getByRole('button', { name: maySkip.stationName }).click();
  await tap('Back');

  await tab(page, 'Radar').click();
  await expect(page.getByTestId(/^train-/).first()).toBeAttached();
  await onScreen('radar');
  await page.getByRole('radio', { name: 'List' }).click();
  await see('radar-list', /^To /);
  await tab(page, 'Passport').click();
  await see('passport', /recorded runs$/);
}
