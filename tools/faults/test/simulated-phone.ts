import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { TicketActivator } from '@/features/tickets/activation/ticketActivator';
import { TicketStore } from '@/features/tickets/storage/ticketStore';
import { ticketsApi } from '@/features/tickets/ticketsApi';
import { newDisk, openOn } from '../../../apps/mobile/test/sqlite';

const cipher = {
  newKey: async () => randomBytes(32),
  withKey: async (key) => ({
    async encrypt(plain, label) {
      const nonce = randomBytes(12);
      const aes = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(label));
      return new Uint8Array(
        Buffer.concat([nonce, aes.update(plain), aes.final(), aes.getAuthTag()]),
      );
    },
    async decrypt(sealed, label) {
      const aes = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12));
      aes.setAAD(Buffer.from(label)).setAuthTag(sealed.subarray(-16));
      return Buffer.concat([aes.update(sealed.subarray(12, -16)), aes.final()]);
    },
  }),
};

const never = () => new Promise(() => {});

/** The app's own store and activation code, on a phone that can be killed between any two steps. */
export class SimulatedPhone {
  disk = newDisk();
  secrets = new Map();
  notes = new Map();
  kills = 0;

  constructor(clock) {
    this.clock = clock;
  }

  get tickets() {
    return this.store.state.getState().tickets;
  }

  async launch() {
    const life = (this.life = { stepsLeft: Infinity });
    life.over = new Promise((resolve) => (life.end = resolve));
    const step = () => (life.stepsLeft -= 1) < 0 && (life.end(true), never());
    // A step is the moment before, and the moment after, each use of the disk, keychain or network.
    const killable = (port) =>
      Object.fromEntries(
        Object.entries(port).map(([name, use]) => [
          name,
          async (...args) => {
            await step();
            try {
              return await use(...args);
            } finally {
              await step();
            }
          },
        ]),
      );

    this.store = new TicketStore({
      cipher,
      openDatabase: async (file) => killable(await openOn(this.disk, file)),
      keyValueStorage: killable({
        getItem: (name) => this.notes.get(name) ?? null,
        setItem: (name, text) => this.notes.set(name, text),
      }),
      keychain: killable({
        read: (name) => this.secrets.get(name) ?? null,
        write: (name, value) => this.secrets.set(name, value),
      }),
    });
    this.calls = killable(ticketsApi);
    const wallMs = () => this.clock.now();
    this.desk = new TicketActivator({ store: this.store, api: this.calls, deviceNowMs: wallMs });
    await this.store.open();
  }

  /** Does the work, unless the app is killed after `steps` steps of it and started again. */
  async run(work, steps = Infinity) {
    this.life.stepsLeft = steps;
    // The app shows a failed read and carries on.
    const survived = Promise.allSettled([work()]).then(() => false);
    if (await Promise.race([survived, this.life.over])) {
      this.kills += 1;
      await this.launch();
    }
    this.life.stepsLeft = Infinity;
  }

  sync = () => this.store.syncFromServer(this.calls.readAll);
}
