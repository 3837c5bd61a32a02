import type { Credit } from '~/contract/common';

/** CC BY 4.0 requires a link to the licence and a statement that the data was changed. */
export const WEATHER_LICENCE_CREDIT: Credit = {
  text: 'Forecast data under CC BY 4.0, merged and converted by Youngflood',
  url: 'https://creativecommons.org/licenses/by/4.0/',
};
