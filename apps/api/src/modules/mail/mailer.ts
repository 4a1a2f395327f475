import { connect } from 'node:net';
import { Inject, Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import SMTPTransport from 'nodemailer/lib/smtp-transport';
import { HttpError } from '../../common/http/http-error';
import { errorFields, Log } from '../../common/log';
import { SETTINGS, type Settings } from '../../common/settings/settings';

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** They replace any that the URL gives, so no password or code leaves the machine in clear. */
const TLS_REQUIRED = { requireTLS: 'true', ignoreTLS: 'false', opportunisticTLS: 'false' };

export interface MailContent {
  subject: string;
  text: string;
}

const unavailable = (message: string): HttpError => new HttpError(503, 'mail_unavailable', message);

function smtpTransport(smtpUrl: string, deadline: AbortSignal): SMTPTransport {
  const url = new URL(smtpUrl);
  if (!LOOPBACK_HOST.test(url.hostname))
    for (const [name, value] of Object.entries(TLS_REQUIRED)) url.searchParams.set(name, value);
  return new SMTPTransport({
    url: url.href,
    // Nodemailer's own timeouts start again with each byte, so the deadline goes on the socket.
    getSocket({ host, port, secure }, provide): void {
      const connection = connect({ host, port: port ?? (secure ? 465 : 587), signal: deadline });
      // Nodemailer reports errors, but stops listening for them once it is done with the socket.
      connection.on('error', () => {});
      provide(null, { connection });
    },
  });
}

@Injectable()
export class Mailer {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly log: Log,
  ) {}

  async send(address: string, mail: MailContent): Promise<void> {
    const { SMTP_URL, SMTP_TIMEOUT_MS, MAIL_FROM = 'no-reply@localhost' } = this.settings;
    if (!SMTP_URL) throw unavailable('This server is not set up to send codes by mail.');
    const deadline = AbortSignal.timeout(SMTP_TIMEOUT_MS);
    try {
      const transport = createTransport(smtpTransport(SMTP_URL, deadline));
      await transport.sendMail({ ...mail, from: MAIL_FROM, to: { name: '', address } });
    } catch (error) {
      // The reply's text may quote the address, so only its number is logged.
      const { responseCode: status } = Object(error) as { responseCode?: number };
      const reason = deadline.aborted ? 'SMTP_TIMEOUT_MS passed.' : undefined;
      this.log.write('error', 'mail_failed', { ...errorFields(error), status, reason });
      throw unavailable('The code could not be sent. Check the address, or try again shortly.');
    }
  }
}
