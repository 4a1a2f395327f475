import { z } from 'zod';
import { instant } from './envelope';

export const serviceAlert = z.object({
  id: z.string(),
  lineIds: z.array(z.string()),
  stationIds: z.array(z.string()),
  /** Plain text. The first line is the headline. */
  text: z.string(),
  /** The operator's wording for screen readers, where it gives one. */
  spokenText: z.string().optional(),
  startsAt: instant.nullable(),
  endsAt: instant.nullable(),
});
export type ServiceAlert = z.infer<typeof serviceAlert>;

/** GET /v1/alerts */
export const alertsReply = z.object({ alerts: z.array(serviceAlert) });
export type AlertsReply = z.infer<typeof alertsReply>;
