import { applyDecorators, HttpCode } from '@nestjs/common';
import { RouteSchema } from '@nestjs/platform-fastify';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { timestampSchema } from '../common/schemas.js';

const errorSchema = z
  .looseObject({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
    retryAfter: z.int().optional(),
    retryAt: timestampSchema.optional(),
  })
  .meta({ id: 'ApiError' });

function ErrorResponse() {
  return ApiResponse({ status: 'default', description: 'Error', standardSchema: errorSchema });
}

/** Fastify's serializer compiler for `ResponseSchema`. It compiles a schema on first use. */
export function createResponseSerializer({ schema }) {
  let compiledSchema;
  return function serializeResponse(body) {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(body));
  };
}

/** Sets the status, documents the body, and strips every field that `schema` does not declare. */
export function ResponseSchema(status, schema) {
  return applyDecorators(
    HttpCode(status),
    RouteSchema({ response: { [status]: schema } }),
    ApiResponse({ status, description: 'Success', standardSchema: schema }),
    ErrorResponse(),
  );
}

export function EmptyResponse() {
  return applyDecorators(
    HttpCode(204),
    ApiResponse({ status: 204, description: 'Success' }),
    ErrorResponse(),
  );
}

export function FileResponse(contentType = 'application/octet-stream') {
  const content = { [contentType]: { schema: { type: 'string', format: 'binary' } } };
  return applyDecorators(
    ApiResponse({ status: 200, description: 'File', content }),
    ErrorResponse(),
  );
}
