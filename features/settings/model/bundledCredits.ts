import type { Credit } from '~/contract';

/** For what ships inside the app. The backend's replies carry their own credits. */
export const BUNDLED_CREDITS: Credit[] = [
  {
    text: 'The fish guide was written for Youngflood by an AI model. Treat it as a starting point, and trust local knowledge first.',
    url: null,
  },
  { text: 'Coastlines: Natural Earth, public domain', url: 'https://www.naturalearthdata.com/' },
  {
    text: 'Territory codes: country-coder, ISC licence',
    url: 'https://github.com/rapideditor/country-coder',
  },
  { text: 'Typeface: Inter, SIL Open Font License', url: 'https://rsms.me/inter/' },
  { text: 'Icons: Lucide, ISC licence', url: 'https://lucide.dev/license' },
];
