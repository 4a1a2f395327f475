import { createAccount } from '@rail/stand-in/test/accounts';
import { secureStore } from './hardware';

/** Leaves the phone signed in. Call it before `openApp`. */
export async function signIn(server, email) {
  const account = await createAccount(server, email);
  secureStore().entries.set('session-token', account.token);
  return account;
}

/** Subscribes in the app that is running. Call it after each `openApp`. */
export async function subscribe() {
  await require('@/platform/entitlements').entitlements.purchase('monthly');
  await require('@/features/paywall/hooks/useIsFeatureUnlocked').checkEntitlement();
}

/** Has the store say, from now on, that the subscription is over. */
export async function lapse() {
  const { entitlements } = require('@/platform/entitlements');
  const over = { ...(await entitlements.current()), pro: false };
  jest.spyOn(entitlements, 'current').mockResolvedValue(over);
  await require('@/features/paywall/hooks/useIsFeatureUnlocked').checkEntitlement();
}
