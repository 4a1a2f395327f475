import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../../common/settings/settings';

export const secretFileIn = (dataDir: string): string => join(dataDir, 'ticket-secret');

/** The secret that a server once made under DATA_DIR, if any did. */
export function readGeneratedSecret(dataDir: string): string | undefined {
  const file = secretFileIn(dataDir);
  return existsSync(file) ? readFileSync(file, 'utf8').trim() : undefined;
}

/** The secret of a server that was given none: made once, and kept under DATA_DIR. */
export function readOrCreateSecret({ NODE_ENV, DATA_DIR }: Settings): string {
  if (NODE_ENV === 'production') throw new Error('TICKET_SECRET is not set.');
  const file = secretFileIn(DATA_DIR);
  if (!existsSync(file)) {
    const draft = `${file}.${randomUUID()}`;
    mkdirSync(DATA_DIR, { recursive: true });
    try {
      writeFileSync(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
      // A link appears whole and never replaces a secret that another process just made.
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft, { force: true });
    }
  }
  return readGeneratedSecret(DATA_DIR)!;
}
