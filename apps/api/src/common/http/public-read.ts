import { applyDecorators, Get, SetMetadata } from '@nestjs/common';
import { ApiParam, ApiQuery } from '@nestjs/swagger';
import type { z } from 'zod';
import { ApiReply } from './api-reply';

export const PUBLIC_READ = Symbol('public read');

export interface PublicReadRoute {
  /** The whole path, such as `/v1/stations/:id/departures`. */
  path: string;
  query: string[];
}

/**
 * Marks a GET whose reply is the same for everyone. It is answered ahead of Express, cached for a
 * second and rate limited, so guards and pipes do not apply. The handler is synchronous, and takes
 * one object that holds the path's and the query's parameters.
 */
export function PublicRead(
  path: string,
  summary: string,
  reply: z.ZodType,
  query: string[] = [],
): MethodDecorator {
  return applyDecorators(
    Get(path),
    SetMetadata(PUBLIC_READ, { path, query } satisfies PublicReadRoute),
    ApiReply(summary, reply),
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ApiParam({ name: name!, type: String })),
    ...query.map((name) => ApiQuery({ name, type: String, required: false })),
  );
}
