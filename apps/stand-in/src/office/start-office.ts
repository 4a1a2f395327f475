import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Clock } from '@rail/api/common/clock';
import { Router } from 'express';
import { startSmtp } from '../mail/smtp';
import { checkoutPages } from './checkout-page';
import { officeContractServer } from './contract-server';
import { officeControls } from './controls';
import { createPassCertificates } from './pass-certificates';
import { SampleOffice } from './sample-office';
import type { OfficeNetwork } from './ticket-registry';

interface RunningOffice {
  /** The backend's settings for this office, its inbox and its pass certificate. */
  env: Record<string, string>;
  /** The controls and the checkout, to be served on the backend's port. */
  routes: Router;
  sample: SampleOffice;
  close(): Promise<void>;
}

const newSecret = (): string => randomBytes(32).toString('hex');

/** Starts the made-up ticket office and its mail server, each on a loopback port. */
export async function startTicketOffice({
  clock,
  ...network
}: OfficeNetwork & { clock: Clock }): Promise<RunningOffice> {
  const sample = new SampleOffice(clock, network);
  const key = newSecret();
  const server = officeContractServer(sample, key).listen(0, '127.0.0.1');
  const [smtp, passCertificates] = await Promise.all([
    startSmtp(sample.inbox),
    createPassCertificates(),
    once(server, 'listening'),
  ]);
  return {
    env: {
      ...passCertificates,
      PASS_CONTACT: 'support@rail.example',
      TICKET_OFFICE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      TICKET_OFFICE_KEY: key,
      TICKET_SECRET: newSecret(),
      SMTP_URL: smtp.url,
    },
    routes: Router().use(officeControls(sample), checkoutPages(sample)),
    sample,
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await smtp.close();
    },
  };
}
