/** Opens the board of a station, chosen in the picker as a rider would. */
export async function openBoard(page, station, url = '/') {
  await page.goto(url);
  await chooseStation(page, 'From', station);
}

export async function chooseStation(page, end, station) {
  await page.getByRole('button', { name: new RegExp(`^${end}: `) }).click();
  await page.getByLabel('Search stations').fill(station);
  await page.getByRole('button', { name: new RegExp(`^${station}(,|$)`) }).click();
}

/** A train's row, or its card when it is the next train. */
export function departureRow(page, { tripNumber }) {
  return page.getByRole('button', { name: new RegExp(`, Train ${tripNumber}\\b`) });
}
