type Replacement = [pattern: RegExp, replacement: string];

/** Applied before NFKC, which would turn º into a letter and ˚ into a space. */
const SYMBOLS: Replacement[] = [
  [/\p{Cf}/gu, ''],
  [/[−‐‑‒–—]/g, '-'],
  [/[º˚⁰*]/g, '°'],
  [/[′’‘ʹʼ´`]/g, "'"],
  [/[″”“ʺ]|''/g, '"'],
  [/·/g, '.'],
];

const WORDS: Replacement[] = [
  // 51d30m15s, in which the s is not south.
  [/(\dM ?[\d.]+)S(?= ?[NSEW])/g, '$1"'],
  [/(\d) ?(?:DEGREES?|DEG|D)(?![A-Z]{2})/g, '$1°'],
  [/(\d) ?(?:MINUTES?|MIN|M)(?![A-Z]{2})/g, "$1'"],
  [/(\d) ?(?:SECONDS?|SEC)/g, '$1"'],
  [/(N)ORTH|(S)OUTH|(E)AST|(W)EST/g, '$1$2$3$4'],
  [/WGS ?84|\bGPS\b|\bPOSITION\b|\bCOORDINATES\b/g, ''],
];

const PUNCTUATION: Replacement[] = [
  // Admiralty style puts the unit before the decimals: 30'.25
  [/(\d)([°'"])\.(\d+)/g, '$1.$3$2'],
  // The full stop of an abbreviation or a sentence.
  [/([A-Z])\.|\.(?!\d)/g, '$1 '],
  [/[()[\]{}<>:=]/g, ' '],
  [/(^|[,;] ?)- /g, '$1-'],
];

/** Forms that are unambiguous only when both hemisphere letters are given. */
const LETTERED_FORMS: Replacement[] = [
  [/ - /g, ' '],
  // Navigational warnings: 51-30.25N 003-12.50W
  [/(\d)-(?=\d)/g, '$1 '],
  // NMEA 0183: 5130.25,N,00312.50,W
  [
    /^(\d{2})(\d{2}(?:\.\d+)?)[, ]?([NS])[, ]*(\d{3})(\d{2}(?:\.\d+)?)[, ]?([EW])$/,
    '$1 $2$3 $4 $5$6',
  ],
];

const TWO_HEMISPHERE_LETTERS = /(?<![A-Z])[NSEW](?![A-Z]).*(?<![A-Z])[NSEW](?![A-Z])/;

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce((result, [from, to]) => result.replace(from, to), text).trim();
}

/** Reduces the many spellings of a position to upper case and one symbol for each unit. */
export function normalizeCoordinateText(text: string): string {
  const upperCaseText = applyReplacements(text, SYMBOLS)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\s+/g, ' ');
  const plainText = applyReplacements(upperCaseText, [...WORDS, ...PUNCTUATION]);
  return TWO_HEMISPHERE_LETTERS.test(plainText)
    ? applyReplacements(plainText, LETTERED_FORMS)
    : plainText;
}
