import { foldText } from '~/lib/text';

const PLAIN_WORD = /^[A-Za-z]+$/;

/** Folds text, and spells "Saint" and "Sainte" as their abbreviation so that either finds both. */
export function toSearchKey(text: string): string {
  // Most names are one plain word, and skipping their normalisation shortens start-up.
  if (PLAIN_WORD.test(text)) return text.toLowerCase();
  return foldText(text).replace(/\b(?:sainte?|ste)(?= )/g, 'st');
}
