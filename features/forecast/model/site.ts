import type { Position } from '~/lib/geo';

/** The `flowStationId` of a site whose angler has turned tide flow off. */
export const NO_FLOW_STATION = 'none';

/** What the backend needs to know of a mark. An absent station id means the nearest station. */
export interface Site extends Position {
  tideStationId?: string;
  flowStationId?: string;
}

/** Beyond this, the app warns that tides may differ. */
export const TIDE_WARNING_DISTANCE_KM = 50;

/** Beyond this, the nearest station's tides are used only if the angler picks it. */
export const MAX_DEFAULT_TIDE_DISTANCE_KM = 200;

/** Within this, a flow station is on the same water, and its slacks replace the tide table's. */
export const MAX_DEFAULT_SLACK_DISTANCE_KM = 2;
