import axios, { AxiosHeaders } from 'axios';
import { backend } from '@/services/backend';

const overHttp = axios.getAdapter('http');
const lost = () => Promise.reject(new Error('Network Error'));
const gatewayError = () => ({ status: 502, headers: {}, data: 'Bad Gateway' });

/** Has the office meet `fault` when this call activates a ticket. */
const atOffice =
  (fault) =>
  ({ deliver, office, tickets }) => {
    tickets.forEach(({ operatorTicketId }) => office.faults.set(operatorTicketId, fault));
    return deliver().finally(() => office.faults.clear());
  };

/** What can befall one call. */
export const CALL_FAULTS = {
  none: ({ deliver }) => deliver(),
  requestLost: lost,
  replyLost: ({ deliver }) => deliver().then(lost),
  requestLate: ({ deliver, late }) => (late.push(deliver), lost()),
  errorBefore: async () => gatewayError(),
  errorAfter: ({ deliver }) => deliver().then(gatewayError),
  signedOut: ({ deliver }) =>
    deliver({ headers: new AxiosHeaders({ Authorization: 'Bearer old' }) }),
  officeRefuses: atOffice('refuse'),
  officeReplyLost: atOffice('lose-reply'),
  officeDown: ({ deliver, office }) => {
    office.state = 'down';
    return deliver().finally(() => (office.state = 'up'));
  },
  /** The backend goes down once the office has been asked, or else as soon as it has answered. */
  serverRestarts: async ({ deliver, office, rig }) => {
    const read = jest.spyOn(office.book, 'read');
    const reply = deliver().catch(Boolean);
    const officeAsked = new Promise((resolve) =>
      read.mockImplementationOnce((ids) => {
        read.mockRestore();
        rig.app.getHttpServer().closeAllConnections();
        resolve();
        return office.book.read(ids);
      }),
    );
    await Promise.race([reply, officeAsked]);
    read.mockRestore();
    await rig.restart();
    return lost();
  },
};

/** Puts the faults between the app's one axios instance and the backend, one for each call. */
export function wireUp(rig, tickets, met) {
  const wire = { faults: [], late: [], inFlight: [] };
  backend.defaults.adapter = (config) => {
    const fault = wire.faults.shift() ?? 'none';
    met(`${config.method} ${fault}`);
    const deliver = (changes) => overHttp({ ...config, baseURL: rig.url, ...changes });
    const office = rig.office.sample;
    // One at a time, so that a fault touches only its own call and a seed replays exactly.
    const reply = Promise.allSettled(wire.inFlight).then(() =>
      CALL_FAULTS[fault]({ deliver, rig, office, tickets, late: wire.late }),
    );
    wire.inFlight = [reply];
    return reply;
  };
  return wire;
}
