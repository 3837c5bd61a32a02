const LINK = /(?:https?:\/\/|geo:)\S+/i;
const ENCODED_COMMA = /(?:,|%2C)(?:\+|%20)*/gi;

/**
 * Each pattern captures latitude, then longitude. A pin's position comes before the view's centre.
 * Other hosts are not read, because some put longitude first under the same parameter names.
 */
const LINK_FORMATS = [
  {
    origin: /^geo:/i,
    // Android's "geo:0,0?q=…" uses 0,0 as a placeholder.
    patterns: [/[?&]q=(-?[\d.]+),(-?[\d.]+)/, /^geo:(?!0,0\?q=)(-?[\d.]+),(-?[\d.]+)/i],
  },
  {
    origin: /^https?:\/\/(?:www\.|maps\.)?google\./i,
    patterns: [
      /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
      /[?&](?:q|query|destination|daddr)=(?:loc:)?(-?[\d.]+),(-?[\d.]+)/,
      /\/(?:place|search)\/(-?[\d.]+),(-?[\d.]+)/,
      /(?:\/@|[?&](?:ll|center)=)(-?[\d.]+),(-?[\d.]+)/,
    ],
  },
  {
    origin: /^https?:\/\/maps\.apple\.com/i,
    patterns: [/[?&](?:coordinate|q|daddr)=(-?[\d.]+),(-?[\d.]+)/, /[?&]ll=(-?[\d.]+),(-?[\d.]+)/],
  },
  {
    origin: /^https?:\/\/(?:www\.|map\.)?open(?:street|sea)map\.org/i,
    patterns: [/[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/, /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/],
  },
];

export function containsLink(text: string): boolean {
  return LINK.test(text);
}

/** The position in the first link of `text`, as "lat; lon"; `null` if that link has none. */
export function extractLinkCoordinates(text: string): string | null {
  const link = LINK.exec(text)?.[0].replace(ENCODED_COMMA, ',') ?? '';
  const patterns = LINK_FORMATS.find(format => format.origin.test(link))?.patterns ?? [];
  const match = patterns.map(pattern => pattern.exec(link)).find(result => result !== null);
  return match ? `${match[1]}; ${match[2]}` : null;
}
