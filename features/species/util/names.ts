import { LANGUAGES, type Language } from '../model/language';
import type { Species } from '../model/species';

/** Fits the label of an hour or two of prime time. */
const MAX_SHORT_NAME_LENGTH = 12;

const HEADLINE_LANGUAGES: Language[] = ['en', 'es', 'fr', 'pt', 'it', 'ja'];
const MAX_HEADLINE_NAMES = 5;

export function capitalizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Every local name, once each. */
export function listOtherNames(species: Species): string[] {
  return [...new Set(Object.values(species.names).flat())];
}

/** The common name, or its last word if it is long: "Bass" for European sea bass. */
export function getShortName({ commonName }: Pick<Species, 'commonName'>): string {
  const name = commonName.replace(/ \(.*\)$/, '');
  if (name.length <= MAX_SHORT_NAME_LENGTH) return name;
  return capitalizeName(name.slice(name.lastIndexOf(' ') + 1));
}

/** `localName`, then the main name in a few languages, with the most widely spoken first. */
export function listHeadlineNames({ names }: Pick<Species, 'names'>, localName?: string): string[] {
  const mainNames = [...HEADLINE_LANGUAGES, ...LANGUAGES].flatMap(
    language => names[language]?.[0] ?? [],
  );
  if (localName) mainNames.unshift(localName);
  return [...new Set(mainNames.map(capitalizeName))].slice(0, MAX_HEADLINE_NAMES);
}
