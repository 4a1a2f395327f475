import AxeBuilder from '@axe-core/playwright';
import { createAccount, latestCode, latestLongCode } from '@rail/stand-in/test/accounts';
import { expect, test } from '../fixtures';

test('Settings opens the privacy page, which leads to the others', async ({ page }) => {
  await page.goto('/settings');
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  const tab = await opened;
  for (const name of ['Terms of use', 'Support', 'Delete your account', 'Privacy']) {
    await tab.getByRole('navigation').getByRole('link', { name }).click();
    await expect(tab.getByRole('heading', { level: 1 })).toHaveText(name);
    expect((await new AxeBuilder({ page: tab }).setLegacyMode().analyze()).violations).toEqual([]);
  }
});

test('a rider without the app deletes their account on the web', async ({ page, server }) => {
  const { email, token } = await createAccount(server);
  const tickets = () => server.http.get('/v1/tickets').auth(token, { type: 'bearer' });
  await page.goto('/delete-account');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();

  await page.getByLabel('Code from the e-mail').fill('0000 0000 0000 0000');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('status')).toHaveText(/wrong|not right/);
  await tickets().expect(200);

  await page.getByLabel('Code from the e-mail').fill(await latestCode(server, email));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('status')).toHaveText('Your account has been deleted.');
  await tickets().expect(401);
});

test('an account can be deleted on the web after too many codes were asked for', async ({
  page,
  server,
}) => {
  const { email } = await createAccount(server);
  for (let sent = 0; sent < 5; sent += 1)
    await server.http.post('/v1/sign-in/code').send({ email });
  await page.goto('/delete-account');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('status')).toHaveText(/Enter the long code/);
  await expect(page.getByRole('status')).toBeInViewport({ ratio: 0.9 });
  await page.getByLabel('Code from the e-mail').fill(await latestLongCode(server, email));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('status')).toHaveText('Your account has been deleted.');
});
