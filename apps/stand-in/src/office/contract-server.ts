import {
  OFFICE_ENDPOINTS,
  type OfficePath,
  type OfficeReply,
  type OfficeRequest,
} from '@rail/api/modules/office/office-contract';
import express, { type Express } from 'express';
import { CHECKOUT_DONE_PATH, checkoutPath } from './checkout-page';
import { errorHandler } from './error-handler';
import type { SampleOffice } from './sample-office';

type NoReplyFault = 'lose-reply' | 'hang';
type Handlers = { [P in OfficePath]: (request: OfficeRequest<P>) => OfficeReply<P> | NoReplyFault };

function handlersOf({ tickets, recoveries, orders, faults, clock }: SampleOffice): Handlers {
  return {
    '/tickets/status': ({ operatorTicketIds }) => tickets.read(operatorTicketIds),
    '/tickets/purchased': ({ email }) => tickets.boughtBy(email),
    '/tickets/activate': ({ operatorTicketId, deadline }) => {
      const fault = faults.get(operatorTicketId);
      faults.delete(operatorTicketId);
      if (fault === 'hang') return fault;
      let reason = null;
      if (fault === 'refuse') reason = 'The ticket office refused to activate this ticket.';
      else if (clock.now() >= Date.parse(deadline)) reason = 'The request arrived too late.';
      else tickets.activate(operatorTicketId);
      return fault === 'lose-reply' ? fault : { ...tickets.read([operatorTicketId]), reason };
    },
    '/recoveries/start': ({ recoveryId, receiptNumber, email }) =>
      recoveries.start(recoveryId, receiptNumber, email),
    '/recoveries/status': ({ recoveryId }) => recoveries.status(recoveryId),
    '/recoveries/confirm': ({ recoveryId, code }) => recoveries.confirm(recoveryId, code),
    '/recoveries/resend': ({ recoveryId }) => recoveries.resend(recoveryId),
    '/orders/open': ({ orderId, email, ...prefill }) => {
      orders.open(orderId, email, prefill);
      return { url: checkoutPath(orderId), returnUrl: CHECKOUT_DONE_PATH, origins: [] };
    },
    '/orders/status': ({ orderId }) => orders.status(orderId),
  };
}

/** Serves the ticket-office contract to a backend that has the key. */
export function officeContractServer(office: SampleOffice, key: string): Express {
  const app = express().use((request, response, next) => {
    if (request.get('authorization') !== `Bearer ${key}`) response.sendStatus(401);
    else if (office.state === 'down') response.sendStatus(503);
    else if (office.state === 'up') next();
  });
  app.use(express.json({ limit: '1mb' }));
  for (const [path, handle] of Object.entries(handlersOf(office))) {
    app.post(path, (request, response) => {
      const reply = handle(
        OFFICE_ENDPOINTS[path as OfficePath].request.parse(request.body) as never,
      );
      if (reply === 'lose-reply') response.destroy();
      else if (reply !== 'hang') response.json(reply);
    });
  }
  return app.use(errorHandler);
}
