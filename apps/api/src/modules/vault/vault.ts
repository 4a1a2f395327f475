import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { SETTINGS, type Settings } from '../../common/settings/settings';
import { readOrCreateSecret } from './secret-file';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG = { authTagLength: 16 };

/** What a value is for, and whose it is. Each distinct context gives an unrelated key. */
type Context = [purpose: string, ...parts: string[]];

/** Keyed hashes and encryption, so that a copy of the database alone reveals nothing. */
@Injectable()
export class Vault {
  private secret?: string;

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  hash(context: Context): string {
    return this.derive(['hash', ...context]).toString('hex');
  }

  seal(context: Context, value: unknown): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.derive(['seal', ...context]), nonce, TAG);
    const parts = [nonce, cipher.update(JSON.stringify(value)), cipher.final()];
    return Buffer.concat([...parts, cipher.getAuthTag()]).toString('base64url');
  }

  /** Throws unless `sealed` came from `seal` with the same context. */
  open<T>(context: Context, sealed: string): T {
    const bytes = Buffer.from(sealed, 'base64url');
    const nonce = bytes.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(CIPHER, this.derive(['seal', ...context]), nonce, TAG);
    decipher.setAuthTag(bytes.subarray(-TAG.authTagLength));
    const plain = decipher.update(bytes.subarray(NONCE_BYTES, -TAG.authTagLength));
    return JSON.parse(Buffer.concat([plain, decipher.final()]).toString()) as T;
  }

  private derive(context: string[]): Buffer {
    // Read on first use, so that boards never depend on it.
    this.secret ??= this.settings.TICKET_SECRET ?? readOrCreateSecret(this.settings);
    return createHmac('sha256', this.secret).update(JSON.stringify(context)).digest();
  }
}
