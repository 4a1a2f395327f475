import type { keychain as phoneKeychain } from './keychain';

/** A browser has no secure store, so the web build is for trying the app out. */
export const keychain: typeof phoneKeychain = {
  read: async (name) => localStorage.getItem(`keychain.${name}`),
  write: async (name, value) => localStorage.setItem(`keychain.${name}`, value),
  remove: async (name) => localStorage.removeItem(`keychain.${name}`),
};
