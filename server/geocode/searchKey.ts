import { foldText } from '~/lib/text';

/** Folds text, and spells "Saint" and "Sainte" as their abbreviation so that either finds both. */
export function toSearchKey(text: string): string {
  return foldText(text).replace(/\b(?:sainte?|ste)(?= )/g, 'st');
}
