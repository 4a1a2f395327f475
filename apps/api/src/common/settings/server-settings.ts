import { z } from 'zod';

export const serverSettingsSchema = z.object({
  NODE_ENV: z.string().default('development'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  CLOCK_START: z.iso.datetime({ offset: true }).optional(),
  /** The app's web build, served beside the API. */
  WEB_DIR: z.string().optional(),
  /** Named on the privacy, terms and support pages. */
  SUPPORT_EMAIL: z.email().optional(),
  /** Many riders share one carrier address, so the default is generous. */
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  /** How long a request's body may take to arrive. */
  BODY_TIMEOUT_SECONDS: z.coerce.number().positive().max(240).default(60),
  /** How long requests are still taken after `/ready` has begun to fail at shutdown. */
  DRAIN_SECONDS: z.coerce.number().min(0).max(600).optional(),
  /** How many proxies stand in front, each adding to `X-Forwarded-For`. */
  TRUST_PROXY_HOPS: z.coerce.number().int().nonnegative().default(0),
});
