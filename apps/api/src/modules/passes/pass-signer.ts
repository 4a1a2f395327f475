import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { PassContent } from './pass-file';
import type { PassIdentity } from './pass-identity';

export interface SigningJob {
  content: PassContent;
  identity: PassIdentity;
  replyTo: MessagePort;
}

/** The library's RSA is JavaScript, and would hold up every board, so it has its own thread. */
@Injectable()
export class PassSigner implements OnModuleDestroy {
  private worker?: Worker;

  sign(content: PassContent, identity: PassIdentity): Promise<Uint8Array> {
    this.worker ??= this.start();
    const { port1: replies, port2: replyTo } = new MessageChannel();
    this.worker.postMessage({ content, identity, replyTo } satisfies SigningJob, [replyTo]);
    return new Promise((resolve, reject) => {
      replies.once('message', resolve);
      replies.once('close', () => reject(new Error('The pass was not signed.')));
    });
  }

  async onModuleDestroy(): Promise<void> {
    await this.worker?.terminate();
  }

  private start(): Worker {
    const worker = new Worker(require.resolve('./sign-pass.worker.js'), { stderr: true });
    // The library prints whatever it finds invalid, which could be a ticket or the key.
    worker.stderr.resume();
    // A thread that dies closes its jobs' ports, and the next job starts another.
    return worker.on('error', () => (this.worker = undefined));
  }
}
