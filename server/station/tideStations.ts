import { stations, type Station as StationRecord } from '@neaps/tide-database';
import { createStationCatalog } from './stationCatalog';

const FAULTY_STATION_IDS = new Set([
  'noaa/8519024', // No datums.
  'noaa/TPT2905', // Over 3 h from the official table.
  'ticon/geulhaven-geulhvn-nld-rws', // 55 min ahead of adjacent gauges.
  'ticon/scott_base-663a-nzl-uhslc_rq', // 12 h from an adjacent gauge.
  'ticon/settlement_point-257-bhs-uhslc_fd', // 87 min from an adjacent gauge.
  'ticon/vigo-208a-esp-uhslc_rq', // 60 min ahead of adjacent gauges.
  'ticon/wanganui-075a-nzl-uhslc_rq', // 50 min from the official table.
]);

/** The database shuffles these seven names. Their ids, positions and constituents are right. */
const CORRECTED_NAMES = new Map([
  ['ticon/brighton-btn-gbr-cco', 'Brighton'],
  ['ticon/hastings_pier-hgp-gbr-cco', 'Hastings Pier'],
  ['ticon/port_isaac-pti-gbr-cco', 'Port Isaac'],
  ['ticon/scarborough-sca-gbr-cco', 'Scarborough'],
  ['ticon/severn_bridge-ssc-gbr-cco', 'Severn Bridge'],
  ['ticon/teignmouth_pier-tnp-gbr-cco', 'Teignmouth Pier'],
  ['ticon/west_bay_harbour-wbh-gbr-cco', 'West Bay Harbour'],
]);

function isUsableTideStation(record: StationRecord): boolean {
  const hasNoConstituents = record.id.startsWith('chs-');
  // Many TICON gauges in the US are hours out, and NOAA covers the same water.
  const isSupersededByNoaa = record.id.startsWith('ticon/') && record.country_code === 'US';
  return (
    record.kind === 'tide' &&
    record.license.commercial_use &&
    !hasNoConstituents &&
    !isSupersededByNoaa &&
    !FAULTY_STATION_IDS.has(record.id)
  );
}

export const tideCatalog = createStationCatalog(
  stations.filter(isUsableTideStation),
  CORRECTED_NAMES,
);
