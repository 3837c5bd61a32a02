import type { TidesReply } from '~/contract';
import {
  getHourLight,
  listLightPeriods,
  rateComfort,
  rateWindAgainstTide,
  selectSignificantTurns,
  type ComfortLevel,
  type MarkDay,
} from '~/features/conditions';
import { getDailyRangeM } from '~/lib/tideCurve';
import { sliceSorted } from '~/lib/sortedArray';
import { listDays, overlapsInterval, type DayRange, type EpochDay } from '~/lib/time';
import {
  getDayInterval,
  getLocalDay,
  getLocalNoon,
  listClockHours,
  type TimeZone,
} from '~/lib/timeZone';
import type { Replies } from '../model/endpoint';
import type { Site } from '../model/site';
import type { SiteConditions } from '../model/siteConditions';
import { buildDayTide, type TideSeries } from './buildDayTide';
import { buildSlackSeries } from './buildSlackSeries';
import {
  decodeCurve,
  decodeFlowSamples,
  decodeFlowSlacks,
  decodeSkyDays,
  decodeTideEvents,
  decodeTimeZone,
  decodeWeather,
  getEpochHour,
} from './decodeReplies';
import { usesFlow, usesTides } from './stationRules';

function buildTideSeries(reply: TidesReply, zone: TimeZone, range: DayRange): TideSeries {
  const { meanRangeM } = reply.station;
  const curve = decodeCurve(reply.curve);
  const turns = selectSignificantTurns(
    decodeTideEvents(reply, range),
    time => getDailyRangeM(curve, getLocalNoon(zone, getLocalDay(zone, time))) ?? meanRangeM,
  );
  return { curve, meanRangeM, turns };
}

/** Joins whichever replies have arrived into rated hours; `null` until the first one has. */
export function buildSiteConditions(
  site: Site,
  replies: Partial<Replies>,
  range: DayRange,
  comfortLevel: ComfortLevel,
): SiteConditions | null {
  const zone = decodeTimeZone(replies);
  if (!zone) return null;

  const flowReply = replies.flow && usesFlow(site, replies.flow) ? replies.flow : null;
  const flowByHour = decodeFlowSamples(flowReply?.samples ?? [], range);
  const flowSlacks = decodeFlowSlacks(flowReply?.events ?? [], range);

  const tidesReply = replies.tides && usesTides(site, replies.tides) ? replies.tides : null;
  const tideSeries = tidesReply && buildTideSeries(tidesReply, zone, range);
  const turns = tideSeries?.turns ?? [];
  const slackSeries = buildSlackSeries(site, replies.flow, { turns, flowSlacks });

  const weatherByHour = decodeWeather(replies.forecast?.hours ?? [], range);
  const skyDays = decodeSkyDays(replies.sunMoon?.days ?? [], range);
  const skyByDay = new Map(skyDays.map(sky => [sky.day, { sky, periods: listLightPeriods(sky) }]));

  const buildDay = (day: EpochDay): MarkDay => {
    const interval = getDayInterval(zone, day);
    const sky = skyByDay.get(day)?.sky ?? null;
    const tide =
      tideSeries && buildDayTide(tideSeries, slackSeries, interval, getLocalNoon(zone, day));
    const lightPeriods = [day - 1, day, day + 1]
      .flatMap(nearbyDay => skyByDay.get(nearbyDay)?.periods ?? [])
      .filter(period => overlapsInterval(period, interval));

    const hours = listClockHours(zone, day).map(hour => {
      const epochHour = getEpochHour(hour.start);
      const weather = weatherByHour.get(epochHour) ?? null;
      const flow = flowByHour.get(epochHour) ?? null;
      return {
        start: hour.start,
        end: hour.end,
        minuteOfDay: hour.minuteOfDay,
        light: sky && getHourLight(hour, lightPeriods),
        tide: tide && tide.getHourTide(hour),
        flow,
        weather,
        comfort: weather && rateComfort(weather, comfortLevel),
        windAgainstTide: weather && flow && rateWindAgainstTide(weather, flow),
      };
    });

    return {
      ...interval,
      day,
      hours,
      sky,
      lightPeriods,
      turns: tide?.turns ?? [],
      flowSlacks: sliceSorted(
        flowSlacks,
        time => time >= interval.start,
        time => time >= interval.end,
      ),
      tideRangeM: tide?.rangeM ?? null,
      tideSize: tide?.size ?? null,
    };
  };

  return {
    zone,
    days: listDays(range).map(buildDay),
    hasFlow: flowReply !== null,
    curve: tideSeries?.curve ?? null,
    turns,
    flowSlacks,
    skyDays,
  };
}
