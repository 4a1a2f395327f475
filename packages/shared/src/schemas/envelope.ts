import { z } from 'zod';

/** ISO 8601 with the operator's UTC offset, such as `2027-01-06T08:00:00-05:00`. */
export const isoInstant = z.iso.datetime({ offset: true });

export const calendarDate = z.iso.date();

export const errorReply = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

/** Carries the server's clock outside the body, so that an unchanged body keeps its ETag. */
export const SERVER_TIME_HEADER = 'x-server-time';
