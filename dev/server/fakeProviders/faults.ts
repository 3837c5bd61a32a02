import { respondWithJson, type Responder } from './fakeProvider';

/** Each key completes the sentence "the provider ...". */
export const FAULTS = {
  hangs: () => undefined,
  'stalls in the body': response => response.write('{"hourly":'),
  'resets the connection': response => response.socket?.resetAndDestroy(),
  'rejects the query': (response, request) =>
    respondWithJson({ error: true, reason: `Invalid ${request.url.search}` }, 400)(
      response,
      request,
    ),
  throttles: respondWithJson({ error: true, reason: 'Limit exceeded' }, 429),
  'is overloaded': respondWithJson({ error: true, reason: 'Overloaded' }, 503),
  'sends an error with status 200': respondWithJson({ error: true, reason: 'No data' }),
  'sends invalid JSON': (response, request) => response.end(request.url.search),
  'sends only nulls': respondWithJson({
    hourly: { time: [0], wind_speed_10m: [null], wave_height: [null] },
  }),
  'sends an oversized body': response => response.end(Buffer.alloc(3_000_000, ' ')),
} satisfies Record<string, Responder>;
