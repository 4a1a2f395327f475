import { newDisk, openOn } from '../../../apps/mobile/test/sqlite';
import { loadApp } from './load-app';

const never = () => new Promise(() => {});

/** Runs the app's own code, and can kill it between any two steps. */
export class SimulatedPhone {
  disk = newDisk();
  secrets = new Map();
  entries = new Map();
  kills = 0;

  constructor(network) {
    this.network = network;
  }

  get tickets() {
    return this.app.ticketStore.state.getState().tickets;
  }

  get accountId() {
    return this.app.useSession.getState().accountId;
  }

  async launch() {
    if (this.process) this.process.stepsLeft = 0;
    const process = (this.process = { stepsLeft: Infinity });
    process.killed = new Promise((resolve) => (process.kill = resolve));
    const step = () => (process.stepsLeft -= 1) < 0 && (process.kill(true), never());
    // A step is the moment before, and the moment after, each use of the disk, keychain or network.
    const killable = (methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          async (...args) => {
            await step();
            try {
              return await method(...args);
            } finally {
              await step();
            }
          },
        ]),
      );

    this.app = loadApp({
      openDatabase: async (file) => killable(await openOn(this.disk, file)),
      keyValueStorage: killable({
        getItem: (name) => this.entries.get(name) ?? null,
        setItem: (name, text) => this.entries.set(name, text),
        removeItem: (name) => this.entries.delete(name),
      }),
      keychain: killable({
        read: (name) => this.secrets.get(name) ?? null,
        write: (name, value) => this.secrets.set(name, value),
        remove: (name) => this.secrets.delete(name),
      }),
    });
    this.app.httpClient.defaults.adapter = killable({ send: this.network.send }).send;
    await Promise.all([this.app.ticketStore.open(), this.app.sessionToken()]);
  }

  /** Does the work, unless the app is killed after `steps` steps of it and started again. */
  async run(work, steps = Infinity) {
    this.process.stepsLeft = steps;
    const survived = work().then(
      () => false,
      (error) => {
        // The app shows these and carries on. Anything else is a fault in the app or the test.
        if (
          !/^(Request|Backup|NotSaved)Error$/.test(error.constructor.name) &&
          !/disk is full|no transaction/.test(error.message)
        )
          throw error;
        return false;
      },
    );
    if (await Promise.race([survived, this.process.killed])) {
      this.kills += 1;
      await this.launch();
    }
    this.process.stepsLeft = Infinity;
  }

  signIn(account) {
    return this.app.beginSession(account, account.email);
  }
}
