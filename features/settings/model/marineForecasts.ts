export interface MarineForecast {
  issuer: string;
  url: string;
}

/** Each row is the ISO 3166-1 codes served, the issuer, and its marine page or else its home page. */
// prettier-ignore
const NATIONAL_FORECASTS: [countries: string[], issuer: string, url: string][] = [
  [['AE'], 'National Center of Meteorology', 'https://www.ncm.ae/'],
  [['AR'], 'Servicio Meteorológico Nacional', 'https://www.smn.gob.ar/'],
  [['AU'], 'Bureau of Meteorology', 'https://www.bom.gov.au/marine/'],
  [['BE'], 'Royal Meteorological Institute', 'https://www.meteo.be/'],
  [['BM'], 'Bermuda Weather Service', 'https://www.weather.bm/'],
  [['BR'], 'Marinha do Brasil', 'https://www.marinha.mil.br/chm/'],
  [['CA'], 'Environment Canada', 'https://weather.gc.ca/marine/index_e.html'],
  [['CL'], 'Armada de Chile', 'https://meteoarmada.directemar.cl/'],
  [['CN'], 'National Meteorological Centre', 'https://www.nmc.cn/'],
  [['DE'], 'Deutscher Wetterdienst', 'https://www.dwd.de/'],
  [['DK', 'GL'], 'DMI', 'https://www.dmi.dk/'],
  [['EE'], 'Estonian Environment Agency', 'https://www.ilmateenistus.ee/'],
  [['ES'], 'AEMET', 'https://www.aemet.es/es/eltiempo/prediccion/maritima'],
  [['FI', 'AX'], 'Finnish Meteorological Institute', 'https://en.ilmatieteenlaitos.fi/'],
  [['FJ'], 'Fiji Meteorological Service', 'https://www.met.gov.fj/'],
  [['FR', 'MC'], 'Météo-France', 'https://meteofrance.com/meteo-marine'],
  [['GB', 'GG', 'IM', 'JE'], 'Met Office', 'https://weather.metoffice.gov.uk/specialist-forecasts/coast-and-sea/inshore-waters-forecast'],
  [['GR'], 'Hellenic National Meteorological Service', 'https://www.emy.gr/'],
  [['HK'], 'Hong Kong Observatory', 'https://www.hko.gov.hk/'],
  [['HR'], 'DHMZ', 'https://meteo.hr/'],
  [['ID'], 'BMKG', 'https://maritim.bmkg.go.id/'],
  [['IE'], 'Met Éireann', 'https://www.met.ie/forecasts/marine-inland-lakes/sea-area-forecast'],
  [['IN'], 'India Meteorological Department', 'https://mausam.imd.gov.in/'],
  [['IS'], 'Icelandic Met Office', 'https://en.vedur.is/'],
  [['IT'], 'Aeronautica Militare', 'https://www.meteoam.it/'],
  [['JP'], 'Japan Meteorological Agency', 'https://www.jma.go.jp/'],
  [['KR'], 'Korea Meteorological Administration', 'https://www.weather.go.kr/'],
  [['LK'], 'Department of Meteorology', 'https://www.meteo.gov.lk/'],
  [['MX'], 'Servicio Meteorológico Nacional', 'https://smn.conagua.gob.mx/'],
  [['MY'], 'METMalaysia', 'https://www.met.gov.my/'],
  [['NL'], 'KNMI', 'https://www.knmi.nl/nederland-nu/maritiem/coastal-waters'],
  [['NO', 'SJ'], 'Yr', 'https://www.yr.no/'],
  [['NZ'], 'MetService', 'https://www.metservice.com/marine'],
  [['PH'], 'PAGASA', 'https://www.pagasa.dost.gov.ph/'],
  [['PL'], 'IMGW', 'https://meteo.imgw.pl/'],
  [['PT'], 'IPMA', 'https://www.ipma.pt/pt/maritima/costeira/'],
  [['SE'], 'SMHI', 'https://www.smhi.se/'],
  [['SG'], 'Meteorological Service Singapore', 'https://www.weather.gov.sg/'],
  [['TH'], 'Thai Meteorological Department', 'https://www.tmd.go.th/'],
  [['TR'], 'Turkish State Meteorological Service', 'https://www.mgm.gov.tr/'],
  [['TW'], 'Central Weather Administration', 'https://www.cwa.gov.tw/'],
  [['US', 'AS', 'GU', 'MP', 'PR', 'VI'], 'National Weather Service', 'https://www.weather.gov/marine/'],
  [['ZA'], 'South African Weather Service', 'https://www.weathersa.co.za/'],
];

/** Lists the official bulletins for every sea area. */
const WORLDWIDE_FORECAST: MarineForecast = {
  issuer: 'World Meteorological Organization',
  url: 'https://wwmiws.wmo.int/',
};

export function findMarineForecast(country: string | undefined): MarineForecast {
  const row = NATIONAL_FORECASTS.find(([countries]) => countries.some(code => code === country));
  if (!row) return WORLDWIDE_FORECAST;
  const [, issuer, url] = row;
  return { issuer, url };
}
