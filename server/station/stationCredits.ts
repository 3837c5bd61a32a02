import type { Station as StationRecord } from '@neaps/tide-database';
import type { Credit } from '~/contract/common';

const DATABASE_URL = 'https://github.com/openwatersio/tide-database';

export const STATION_NAMES_CREDIT: Credit = {
  text: 'Station names: Neaps tide database, from NOAA, TICON-4 and Kartverket, CC BY 4.0',
  url: DATABASE_URL,
};

export function listStationCredits(record: StationRecord): Credit[] {
  return [
    {
      text: `Predicted by Youngflood from ${record.source.name} data, with some phases and names corrected. Not an official table.`,
      url: record.source.url,
    },
    { text: record.attribution, url: DATABASE_URL },
  ];
}
