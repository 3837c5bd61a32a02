import { PALETTES } from '../palette';

/** WCAG 2.2's relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function combineRoles(textRoles, surfaceRoles) {
  return textRoles.flatMap(text => surfaceRoles.map(surface => [text, surface]));
}

const ROLE_PAIRS = [
  ...combineRoles(
    ['foreground', 'muted-foreground', 'primary'],
    ['background', 'card', 'muted', 'accent'],
  ),
  ...combineRoles(['destructive', 'lumpy', 'steep'], ['background', 'card']),
  ...['primary', 'destructive', 'warning', 'settled', 'mixed', 'rough'].map(role => [
    `${role}-foreground`,
    role,
  ]),
];

test.each(['light', 'dark'])('all text in the %s palette has a contrast of 4.5:1', scheme => {
  const palette = PALETTES[scheme];
  expect(
    ROLE_PAIRS.filter(([text, surface]) => getContrast(palette[text], palette[surface]) < 4.5),
  ).toEqual([]);
});
