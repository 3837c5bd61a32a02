import type { MarkDay } from '~/features/conditions';
import {
  describeStations,
  isDistantStation,
  listCredits,
  usesTides,
  type Replies,
} from '~/features/forecast';
import type { Mark } from '~/features/mark';
import { describeTimeZone, formatDay, type Formatter } from '~/lib/format';
import { getLocalDay, type TimeZone } from '~/lib/timeZone';
import { describeKey } from './describeKey';

const PRIVATE_TITLE = 'Private mark';

export interface PictureSubject {
  mark: Mark;
  replies: Partial<Replies>;
  formatter: Formatter;
}

export interface PictureText {
  title: string;
  headerLines: string[];
  footerLines: string[];
}

/** All the words on a picture that are not the timeline's own. With `hidesName`, none locates the mark. */
export function describePicture(
  { mark, replies, formatter }: PictureSubject,
  zone: TimeZone,
  days: readonly MarkDay[],
  hidesName: boolean,
): PictureText {
  const { forecast, tides } = replies;
  const stationLines = hidesName ? [] : describeStations(mark, replies, formatter);

  const facts = [hidesName ? 'Local times' : describeTimeZone(zone, days)];
  if (hidesName && tides && usesTides(mark, tides) && isDistantStation(tides.station))
    facts.push('tides may differ');
  if (forecast) {
    const fetchedAt = Date.parse(forecast.fetchedAt);
    facts.push(
      `forecast of ${formatDay(getLocalDay(zone, fetchedAt), 'short')} ${formatter.formatTime(fetchedAt, zone)}`,
    );
  }

  return {
    title: hidesName ? PRIVATE_TITLE : mark.name,
    headerLines: [
      ...stationLines,
      facts.join(' · '),
      ...(forecast?.notice ? [forecast.notice] : []),
    ],
    footerLines: [
      describeKey(days.flatMap(day => day.hours)),
      'Not a safety verdict or a navigation aid. Check the national marine forecast.',
      listCredits(replies)
        .map(credit => credit.text)
        .join(' · '),
    ],
  };
}
