import { z } from 'zod';

export const ticketSettingsSchema = z.object({
  /** Every key for hashing and encrypting riders' data is derived from it. */
  TICKET_SECRET: z.string().min(32).optional(),
  TICKET_OFFICE_URL: z.url({ protocol: /^https?$/ }).optional(),
  /** Sent to the office as a bearer token. */
  TICKET_OFFICE_KEY: z.string().optional(),
  TICKET_OFFICE_TIMEOUT_MS: z.coerce.number().int().positive().default(8000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  /** The longest that sending one mail may take, from connecting to the last reply. */
  SMTP_TIMEOUT_MS: z.coerce.number().int().positive().default(8000),
  MAIL_FROM: z.string().optional(),
  /** Sign-in calls allowed to one network address, which many riders may share. */
  SIGN_IN_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  /** The pass certificate, its key and the certificate that issued it, each as PEM text. */
  PASS_CERTIFICATE: z.string().optional(),
  PASS_KEY: z.string().optional(),
  PASS_KEY_PASSPHRASE: z.string().optional(),
  PASS_INTERMEDIATE: z.string().optional(),
  /** Who issues passes, and an address, phone number or web page at which riders reach them. */
  PASS_ISSUER: z.string().default('Rail Ticket Departures'),
  PASS_CONTACT: z.string().optional(),
  /** Where Wallet reaches this server. Without it, the address at which the pass was asked for. */
  PUBLIC_URL: z.url({ protocol: /^https$/ }).optional(),
  /** The app's URL scheme, through which a pass opens its ticket. */
  APP_SCHEME: z
    .string()
    .regex(/^[a-z][a-z\d+.-]*$/)
    .default('railticketdepartures'),
});

type TicketSettings = z.infer<typeof ticketSettingsSchema>;

/** The names of the ticket settings that a production server must have and lacks. */
export function ticketSettingsMissing(
  settings: Partial<Record<keyof TicketSettings, unknown>>,
): string[] {
  const needed: (keyof TicketSettings)[] = ['TICKET_SECRET'];
  if (settings.TICKET_OFFICE_URL) needed.push('TICKET_OFFICE_KEY', 'SMTP_URL', 'MAIL_FROM');
  return needed.filter((name) => !settings[name]);
}
