import { once } from 'node:events';
import express from 'express';

/**
 * An office that differs from the stand-in's. `handle(path, body, forward)` gives each reply, or
 * nothing for a 404, and `forward(path, body)` asks the stand-in's office.
 */
export async function startOfficeProxy({ env }, handle) {
  const server = express()
    .use(express.json(), async (request, response) => {
      const { authorization } = request.headers;
      if (authorization !== `Bearer ${env.TICKET_OFFICE_KEY}`) return void response.sendStatus(401);
      const forward = async (path, body) => {
        const headers = { authorization, 'content-type': 'application/json' };
        const options = { method: 'POST', headers, body: JSON.stringify(body) };
        return (await fetch(env.TICKET_OFFICE_URL + path, options)).json();
      };
      const reply = await handle(request.path, request.body, forward);
      if (reply) response.json(reply);
      else response.sendStatus(404);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

const PATHS_OF_0_2_0 =
  /^\/(tickets\/(status|activate|purchased)|recoveries\/(start|status|confirm|resend)|orders\/(open|status))$/;

/** Every field of the contract of release 0.2.0. Never add to it. */
const FIELDS_OF_0_2_0 = `
  operatorTicketIds operatorTicketId deadline email recoveryId receiptNumber code orderId
  tickets asOf reason state error url returnUrl origins
  product origin destination riders status activatedAt activeUntil expiresAt activeMinutes
  barcodePayload barcodeFormat sample revision`.split(/\s+/);

/** A `handle` for an office that knows only the contract of release 0.2.0. */
export async function asOfficeOf020(path, body, forward) {
  const knownFields = (value) => JSON.parse(JSON.stringify(value, FIELDS_OF_0_2_0));
  return PATHS_OF_0_2_0.test(path) && knownFields(await forward(path, knownFields(body)));
}
