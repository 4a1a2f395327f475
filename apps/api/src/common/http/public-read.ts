import { applyDecorators, Get, SetMetadata } from '@nestjs/common';
import { ApiParam, ApiQuery } from '@nestjs/swagger';
import type { z } from 'zod';
import { ApiReply } from './api-reply';

export const PUBLIC_READ = Symbol('public read');

export interface PublicReadMetadata {
  /** The whole path, such as `/v1/stations/:id/departures`. */
  path: string;
  query: string[];
}

/**
 * Marks a GET whose reply is the same for everyone. `publicReadRouter` answers it, bypassing
 * Express and NestJS, and caches the reply for a second. The handler is synchronous, and takes one
 * object that holds the path's and the query's parameters. A guard, a pipe or an async handler stops
 * the start.
 */
export function PublicRead(
  path: string,
  summary: string,
  reply: z.ZodType,
  query: string[] = [],
): MethodDecorator {
  return applyDecorators(
    Get(path),
    SetMetadata(PUBLIC_READ, { path, query } satisfies PublicReadMetadata),
    ApiReply(summary, reply),
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ApiParam({ name: name!, type: String })),
    ...query.map((name) => ApiQuery({ name, type: String, required: false })),
  );
}
