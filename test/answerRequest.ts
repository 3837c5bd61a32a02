import { MAX_FORECAST_DAYS } from '~/contract';
import { parseIsoDate, toEpochDay } from '~/lib/time';
import {
  createFlowReply,
  createForecastReply,
  createSunMoonReply,
  createTidesReply,
  type TestReplyOptions,
} from './replies';

const REPLY_FACTORIES: Record<string, (options: TestReplyOptions) => object> = {
  '/forecast': createForecastReply,
  '/tides': createTidesReply,
  '/flow': createFlowReply,
  '/sunmoon': createSunMoonReply,
};

/** A stand-in for `fetch`, which answers with synthetic replies for the requested days. */
export function answerRequest(url: string): Promise<Pick<Response, 'ok' | 'status' | 'json'>> {
  const { pathname, searchParams } = new URL(url);
  const from = searchParams.get('from');
  const reply = REPLY_FACTORIES[pathname]?.({
    firstDay: from === null ? toEpochDay(Date.now()) : parseIsoDate(from),
    dayCount: Number(searchParams.get('days') ?? MAX_FORECAST_DAYS),
  });
  return Promise.resolve({
    ok: reply !== undefined,
    status: reply ? 200 : 404,
    json: () => Promise.resolve(reply),
  });
}
