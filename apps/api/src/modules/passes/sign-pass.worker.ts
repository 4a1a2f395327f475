import { parentPort } from 'node:worker_threads';
import { signPass } from './pass-file';
import type { SigningJob } from './pass-signer';

parentPort!.on('message', ({ content, identity, replyTo }: SigningJob) => {
  try {
    replyTo.postMessage(signPass(content, identity));
  } catch {
    // The library's message may quote the ticket. A port closed with no reply says enough.
  }
  replyTo.close();
});
