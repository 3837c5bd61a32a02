import { NO_BREAK_SPACE } from '~/lib/text';

const LINE_BREAKS_AND_CONTROLS = /[\p{Cc}\u2028\u2029]+/u;

/** Trims `text` and joins its lines with single spaces. Spacing within a line is kept. */
export function toSingleLine(text: string): string {
  return text
    .replaceAll(NO_BREAK_SPACE, ' ')
    .split(LINE_BREAKS_AND_CONTROLS)
    .map(line => line.trim())
    .filter(line => line !== '')
    .join(' ');
}

/** The first `maxLength` code points, so that a surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return [...text.slice(0, 2 * maxLength)].slice(0, maxLength).join('');
}

export function fitsLength(text: string, maxLength: number): boolean {
  return truncateText(text, maxLength) === text;
}
