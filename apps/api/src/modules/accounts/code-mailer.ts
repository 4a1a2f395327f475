import { Inject, Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { HttpError } from '../../common/http/http-error';
import { errorFields, Log } from '../../common/log';
import { SETTINGS, type Settings } from '../../common/settings/settings';

const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

interface MailedCode {
  digits: string;
  minutes: number;
}

function mailText(code: MailedCode, long: MailedCode): string {
  return `Your sign-in code is ${code.digits}.

It works once, for ${code.minutes} minutes. If you did not ask for it, ignore this message.

If the app asks for the long code, enter ${long.digits.match(/.{4}/g)!.join(' ')} instead. That one lasts ${long.minutes} minutes.
`;
}

function unavailable(message: string): HttpError {
  return new HttpError(503, 'mail_unavailable', message);
}

@Injectable()
export class CodeMailer {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly log: Log,
  ) {}

  async send(address: string, code: MailedCode, long: MailedCode): Promise<void> {
    const { SMTP_URL, MAIL_FROM = 'no-reply@localhost' } = this.settings;
    if (!SMTP_URL) throw unavailable('Sign-in is not set up on this server.');
    const url = new URL(SMTP_URL);
    // Given a URL, nodemailer takes its options from the query alone.
    for (const [name, ms] of Object.entries(TIMEOUTS)) url.searchParams.set(name, String(ms));
    try {
      await createTransport(url.href).sendMail({
        from: MAIL_FROM,
        to: { name: '', address },
        subject: 'Your Rail Ticket Departures sign-in code',
        text: mailText(code, long),
      });
    } catch (error) {
      this.log.write('error', 'mail_failed', errorFields(error));
      throw unavailable('The code could not be sent. Check the address, or try again shortly.');
    }
  }
}
