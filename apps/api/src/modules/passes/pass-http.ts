import { createParamDecorator, StreamableFile } from '@nestjs/common';
import type { Request } from 'express';

export const PKPASS_TYPE = 'application/vnd.apple.pkpass';

/** The base path of the pass web service. Wallet adds its own `/v1` to it. */
export const WEB_SERVICE_PATH = 'v1/wallet';

export function pkpassFile(bytes: Uint8Array): StreamableFile {
  return new StreamableFile(bytes, {
    type: PKPASS_TYPE,
    disposition: 'attachment; filename="ticket.pkpass"',
  });
}

/** The scheme and host at which the caller reached this server. */
export const RequestOrigin = createParamDecorator((_data, context): string => {
  const { protocol, host } = context.switchToHttp().getRequest<Request>();
  return `${protocol}://${host}`;
});
