import { readFileSync } from 'node:fs';
import { seedTickets } from '@rail/stand-in/test/seed-tickets';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { signIn } from './account-helpers';
import { expect } from './fixtures';

// Left alone, the decoder would fetch its WebAssembly from a CDN.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const cards = (page, status) =>
  page.getByRole('button', { name: new RegExp(`^${status}:`) });
export const barcode = (page) => page.getByRole('img', { name: /barcode of this ticket/ });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export async function openWith(page, server, ...orders) {
  const account = await signIn(page, server);
  const tickets = [];
  for (const order of orders) tickets.push(...(await seedTickets(server, account, order)));
  await page.goto('/tickets', { waitUntil: 'networkidle' });
  await expect(cards(page, '(Active|Ready)').first()).toBeVisible();
  return tickets;
}

/** What a scanner reads from the screen as it is. */
export async function scanScreen(page) {
  const [found] = await readBarcodes(await page.screenshot(), { tryInvert: false });
  return found;
}
