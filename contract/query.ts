export const MAX_FORECAST_DAYS = 16;
export const MAX_SPAN_DAYS = 400;
export const MAX_SEARCH_LENGTH = 100;

/** `/tides`, `/flow` and `/sunmoon` also cover this many days either side of the requested span. */
export const SPAN_PADDING_DAYS = 1;

export interface ForecastQuery {
  lat: number;
  lon: number;
  days: number;
}

export interface SpanQuery extends ForecastQuery {
  /** First date at the mark, as `YYYY-MM-DD`. Defaults to today there. */
  from?: string;
}

export interface StationQuery extends SpanQuery {
  /** Station id. Defaults to the nearest station. */
  station?: string;
}

export interface GeocodeQuery {
  q: string;
}
