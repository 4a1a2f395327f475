import { randomBytes } from 'node:crypto';
import { dataOf } from '@rail/stand-in/test/ticket-harness';

/** Writes large backups for a rider, and remembers what the server has promised to keep. */
export function backupWriter(rider) {
  const sent = [null];
  let confirmed = 0;
  return {
    /** Gives the error's code, if there is one. */
    async write(server) {
      const ciphertext = (sent[confirmed + 1] = randomBytes(1_400_000).toString('base64'));
      const { body } = await rider.via(server).put('backup', { ciphertext, version: confirmed });
      confirmed = body.data?.version ?? confirmed;
      return body.error?.code;
    },
    /** The last confirmed backup must be there whole, unless the one after it is. */
    async check(server) {
      const { version, ciphertext } = await dataOf(rider.via(server).get('backup'));
      expect(version).toBeGreaterThanOrEqual(Math.max(1, confirmed));
      expect(ciphertext === sent[version]).toBe(true);
      confirmed = version;
    },
  };
}
