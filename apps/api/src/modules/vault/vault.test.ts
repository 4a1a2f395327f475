import fc from 'fast-check';
import { Vault } from './vault';

const vault = new Vault({ TICKET_SECRET: 'a'.repeat(32) });
const another = new Vault({ TICKET_SECRET: 'b'.repeat(32) });

test('a sealed value opens only whole, with its own secret and context', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.nat(), (value, position) => {
      const sealed = vault.seal(['ticket', '1'], value);
      expect(vault.open(['ticket', '1'], sealed)).toBe(value);
      expect(vault.seal(['ticket', '1'], value)).not.toBe(sealed);
      expect(() => vault.open(['ticket', '2'], sealed)).toThrow();
      expect(() => another.open(['ticket', '1'], sealed)).toThrow();
      const bytes = Buffer.from(sealed, 'base64url');
      bytes[position % bytes.length] ^= 1;
      expect(() => vault.open(['ticket', '1'], bytes.toString('base64url'))).toThrow();
    }),
    { seed: 4 },
  );
});

test('a hash depends on the secret, and on where its parts divide', () => {
  expect(vault.hash(['claim', 'ab', 'c'])).not.toBe(vault.hash(['claim', 'a', 'bc']));
  expect(vault.hash(['email', 'a'])).not.toBe(another.hash(['email', 'a']));
});

test('production never makes up a secret', () => {
  expect(() => new Vault({ NODE_ENV: 'production' }).hash(['email'])).toThrow('TICKET_SECRET');
});
