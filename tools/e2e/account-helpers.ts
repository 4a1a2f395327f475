import { createAccount } from '@rail/stand-in/test/accounts';
import { expect } from './fixtures';

/** Leaves the browser signed in. Call it before `page.goto`. */
export async function signIn(page, server, email) {
  const account = await createAccount(server, email);
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    (token) => localStorage.setItem('keychain.session-token', token),
    account.token,
  );
  return account;
}

/** Subscribes on the paywall that is showing. It lasts until the page is loaded again. */
export async function subscribe(page) {
  const button = page.getByRole('button', { name: 'Subscribe', exact: true });
  await button.click();
  await expect(button).toBeHidden();
}

/** Opens the app as a subscriber, on the Departures tab. Go on by tapping, not by `goto`. */
export async function openAsSubscriber(page) {
  await page.goto('/paywall');
  await subscribe(page);
}
