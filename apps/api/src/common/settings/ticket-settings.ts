import { z } from 'zod';

export const ticketSettings = z.object({
  TICKET_OFFICE_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
});
