import {
  applyDecorators,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { ApiOperation, ApiResponse, type ApiResponseSchemaHost } from '@nestjs/swagger';
import { errorReply } from '@rail/shared/schemas/envelope';
import { map, type Observable } from 'rxjs';
import { z } from 'zod';

const envelope: NestInterceptor = {
  intercept: (_context: ExecutionContext, next: CallHandler): Observable<unknown> =>
    next.handle().pipe(map((data: unknown) => ({ data }))),
};

function toOpenApiSchema(schema: z.ZodType): ApiResponseSchemaHost['schema'] {
  return z.toJSONSchema(schema, { target: 'openapi-3.0' }) as ApiResponseSchemaHost['schema'];
}

/** Describes a call in the OpenAPI document, and wraps what its handler returns as `{ data }`. */
export function ApiReply(summary: string, schema: z.ZodType): MethodDecorator {
  return applyDecorators(
    UseInterceptors(envelope),
    ApiOperation({ summary }),
    ApiResponse({
      status: 200,
      description: summary,
      schema: toOpenApiSchema(z.object({ data: schema })),
    }),
    ApiResponse({
      status: 'default',
      description: 'A failure',
      schema: toOpenApiSchema(errorReply),
    }),
  );
}
