import type { z } from 'zod';
import { parseQuery } from './query';

/** Returns the present, in epoch milliseconds. */
export type Clock = () => number;

export interface EndpointResult<Reply = unknown> {
  reply: Reply;
  /** How long a cache may reuse the reply. */
  validForMs: number;
}

type Awaitable<Value> = Value | Promise<Value>;

interface EndpointDescription<QuerySchema, ReplySchema> {
  path: string;
  summary: string;
  querySchema: QuerySchema;
  replySchema: ReplySchema;
  /** Such a reply is not cached in the process, so that it recovers as soon as the provider does. */
  usesProvider?: boolean;
}

/** One GET route. The router and the OpenAPI document are both built from these. */
export interface Endpoint extends EndpointDescription<z.ZodObject, z.ZodType> {
  handleRequest(parameters: Record<string, string[]>): Awaitable<EndpointResult>;
}

/** Ties the types of `handleQuery` to the two schemas, and validates the query before calling it. */
export function defineEndpoint<QuerySchema extends z.ZodObject, ReplySchema extends z.ZodType>({
  handleQuery,
  ...description
}: EndpointDescription<QuerySchema, ReplySchema> & {
  handleQuery: (query: z.output<QuerySchema>) => Awaitable<EndpointResult<z.output<ReplySchema>>>;
}): Endpoint {
  return {
    ...description,
    handleRequest: parameters => handleQuery(parseQuery(description.querySchema, parameters)),
  };
}
