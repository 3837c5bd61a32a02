import { z } from 'zod';
import { errorReplySchema } from '~/contract/common';
import type { Endpoint } from './endpoint';

function toJsonSchema(schema: z.ZodType) {
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema);
  return jsonSchema;
}

function describeResponse(description: string, schema: object) {
  return { description, content: { 'application/json': { schema } } };
}

function describeError(description: string) {
  return describeResponse(description, { $ref: '#/components/schemas/Error' });
}

function describeOperation({ path, summary, querySchema, replySchema }: Endpoint) {
  return {
    operationId: path.slice(1),
    summary,
    parameters: Object.entries<z.ZodType>(querySchema.shape).map(([name, schema]) => ({
      name,
      in: 'query',
      description: schema.description,
      required: !schema.safeParse(undefined).success,
      schema: toJsonSchema(schema),
    })),
    responses: {
      200: describeResponse(summary, toJsonSchema(replySchema)),
      304: { description: 'The reply matches If-None-Match' },
      400: describeError('The parameter named in the message is invalid'),
      429: {
        ...describeError('The rate limit is exceeded'),
        headers: { 'Retry-After': { description: 'Seconds to wait', schema: { type: 'integer' } } },
      },
      default: describeError('Any other error, such as 502 when no weather source answers'),
    },
  };
}

export function createOpenApiDocument(endpoints: readonly Endpoint[]): object {
  return {
    openapi: '3.1.0',
    info: { title: 'Youngflood', version: '1' },
    paths: Object.fromEntries(
      endpoints.map(endpoint => [endpoint.path, { get: describeOperation(endpoint) }]),
    ),
    components: { schemas: { Error: toJsonSchema(errorReplySchema) } },
  };
}
