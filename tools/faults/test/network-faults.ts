import axios, { AxiosHeaders } from 'axios';
import { httpClient } from '@/api/client';

const overHttp = axios.getAdapter('http');
const lost = () => Promise.reject(new Error('Network Error'));
const gatewayError = () => ({ status: 502, headers: {}, data: 'Bad Gateway' });

/** Has the office meet `fault` when this call activates a ticket. */
const officeFault =
  (fault) =>
  ({ deliver, office, tickets }) => {
    tickets.forEach(({ operatorTicketId }) => office.faults.set(operatorTicketId, fault));
    return deliver().finally(() => office.faults.clear());
  };

/** What can befall one call. */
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
  serverRestarts: async ({ deliver, office, rig: harness }) => {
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

/** Puts the faults between the app's one axios instance and the backend, one for each call. */
export function injectNetworkFaults(harness, tickets, countEvent) {
  const network = { faults: [], late: [], inFlight: [] };
  httpClient.defaults.adapter = (config) => {
    const fault = network.faults.shift() ?? 'none';
    countEvent(`${config.method} ${fault}`);
    const deliver = (changes) => overHttp({ ...config, baseURL: harness.url, ...changes });
    const office = harness.office.sample;
    // One at a time, so that a fault touches only its own call and a seed replays exactly.
    const reply = Promise.allSettled(network.inFlight).then(() =>
      REQUEST_FAULTS[fault]({ deliver, rig: harness, office, tickets, late: network.late }),
    );
    network.inFlight = [reply];
    return reply;
  };
  return network;
}
