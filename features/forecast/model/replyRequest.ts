import type { Position } from '~/lib/geo';
import type { EpochDay } from '~/lib/time';
import type { Endpoint } from './endpoint';

export interface DaySelection {
  /** Defaults to today at the site. */
  firstDay?: EpochDay;
  dayCount: number;
}

export interface ReplyRequest<Name extends Endpoint = Endpoint> extends Position, DaySelection {
  endpoint: Name;
  station?: string;
}

export type SiteRequests = { [Name in Endpoint]: ReplyRequest<Name> };
