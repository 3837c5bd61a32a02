import { sunMoonReplySchema } from '~/contract/sunMoon';
import { listDays, toIsoDate } from '~/lib/time';
import { getLocalNoon } from '~/lib/timeZone';
import { defineEndpoint, type Clock, type Endpoint } from '~/server/http/endpoint';
import { spanQuerySchema } from '~/server/http/query';
import { resolveLocalSpan } from '~/server/zone/localSpan';
import { getMoonDay } from './moonDay';
import { getSunDay } from './sunDay';

export function createSunMoonEndpoint(getNow: Clock): Endpoint {
  return defineEndpoint({
    path: '/sunmoon',
    summary: 'Sunrise, sunset, civil twilight, moonrise, moonset and moon phase',
    querySchema: spanQuerySchema,
    replySchema: sunMoonReplySchema,
    handleQuery(query) {
      const span = resolveLocalSpan(query, getNow());
      const days = listDays(span.days).map(day => ({
        date: toIsoDate(day),
        ...getSunDay(query, getLocalNoon(span.timeZone, day)),
        ...getMoonDay(query, span.timeZone, day),
      }));
      return { reply: { zone: span.zone, days }, validForMs: span.validForMs };
    },
  });
}
