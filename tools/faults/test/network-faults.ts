import axios, { AxiosHeaders } from 'axios';

const overHttp = axios.getAdapter('http');
const lost = () => Promise.reject(new Error('Network Error'));
const gatewayError = () => ({ status: 502, headers: {}, data: 'Bad Gateway' });

/** Has the office meet `fault` when this call activates a ticket. */
const officeFault =
  (fault) =>
  ({ deliver, office, soldIds }) => {
    soldIds.forEach((id) => office.faults.set(id, fault));
    return deliver().finally(() => office.faults.clear());
  };

/** What can happen to one request. */
export const REQUEST_FAULTS = {
  none: ({ deliver }) => deliver(),
  requestLost: lost,
  replyLost: ({ deliver }) => deliver().then(lost),
  requestLate: ({ deliver, late }) => (late.push(deliver), lost()),
  errorBefore: async () => gatewayError(),
  errorAfter: ({ deliver }) => deliver().then(gatewayError),
  signedOut: ({ deliver }) =>
    deliver({ headers: new AxiosHeaders({ Authorization: 'Bearer old' }) }),
  officeRefuses: officeFault('refuse'),
  officeReplyLost: officeFault('lose-reply'),
  officeDown: ({ deliver, office }) => {
    office.state = 'down';
    return deliver().finally(() => (office.state = 'up'));
  },
  /** The backend goes down once the office has been asked, or else as soon as it has answered. */
  serverRestarts: async ({ deliver, office, harness }) => {
    const read = jest.spyOn(office.tickets, 'read');
    const reply = deliver().catch(Boolean);
    const officeAsked = new Promise((resolve) =>
      read.mockImplementationOnce((ids) => {
        read.mockRestore();
        harness.app.getHttpServer().closeAllConnections();
        resolve();
        return office.tickets.read(ids);
      }),
    );
    await Promise.race([reply, officeAsked]);
    read.mockRestore();
    await harness.restart();
    return lost();
  },
};

/** The network between the phones and the backend. Each request meets the next of `faults`. */
export function faultyNetwork(harness, soldIds, countEvent) {
  const network = {
    faults: [],
    late: [],
    /** The server may have changed since this was last cleared. */
    sawWrite: false,
    idle: Promise.resolve(),
    send(config) {
      const fault = network.faults.shift() ?? 'none';
      countEvent(`${config.method} ${fault}`);
      const deliver = (changes) => {
        network.sawWrite ||= config.method !== 'get';
        return overHttp({
          ...config,
          baseURL: harness.url,
          maxRedirects: 0,
          proxy: false,
          ...changes,
        });
      };
      const office = harness.office.sample;
      // One at a time, so that a fault touches only its own request.
      const reply = network.idle.then(() =>
        REQUEST_FAULTS[fault]({ deliver, harness, office, soldIds, late: network.late }),
      );
      network.idle = reply.catch(() => {});
      return reply;
    },
    deliverLate: () => Promise.all(network.late.splice(0).map((deliver) => deliver())),
  };
  return network;
}
