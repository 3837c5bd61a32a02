import { z } from 'zod';
import type { Place } from '~/contract';
import { COORDINATE_MESSAGES, formatDecimalPosition, parseCoordinates } from '~/features/place';
import { COMPASS_POINTS } from '~/lib/geo';
import { formatCount } from '~/lib/text';
import { fitsLength, toSingleLine, truncateText } from '../util/markText';
import { MARK_KINDS, MAX_NAME_LENGTH, MAX_NOTES_LENGTH, type Mark, type UnsavedMark } from './mark';

export const NO_FACING = 'none';

const coordinatesSchema = z.string().transform((text, context) => {
  const { position, problem } = parseCoordinates(text);
  if (position) return position;
  context.addIssue({ code: 'custom', message: COORDINATE_MESSAGES[problem] });
  return z.NEVER;
});

export const markNameSchema = z
  .string()
  .refine(name => name.trim() !== '', 'Give the mark a name.')
  .refine(
    name => fitsLength(name, MAX_NAME_LENGTH),
    `Keep the name to ${formatCount(MAX_NAME_LENGTH, 'character')}.`,
  );

export const markNotesSchema = z
  .string()
  .refine(
    notes => fitsLength(notes, MAX_NOTES_LENGTH),
    `Keep the notes to ${formatCount(MAX_NOTES_LENGTH, 'character')}.`,
  );

export const markDraftSchema = z
  .object({
    coordinates: coordinatesSchema,
    name: z.string().transform(toSingleLine).pipe(markNameSchema),
    /** The last picked place's name. While `name` equals it, the next place replaces both. */
    offeredName: z.string(),
    kind: z.enum(MARK_KINDS),
    facing: z.enum([NO_FACING, ...COMPASS_POINTS]),
    notes: markNotesSchema,
  })
  .transform(({ coordinates, name, kind, facing, notes }): UnsavedMark => ({
    ...coordinates,
    name,
    kind,
    facing: kind === 'shore' && facing !== NO_FACING ? facing : undefined,
    notes: notes.trim() || undefined,
  }));

export type MarkDraft = z.input<typeof markDraftSchema>;

export function createDraftFromPlace(place?: Place): MarkDraft {
  const name = truncateText(place?.name ?? '', MAX_NAME_LENGTH);
  return {
    coordinates: place ? formatDecimalPosition(place) : '',
    name,
    offeredName: name,
    kind: 'shore',
    facing: NO_FACING,
    notes: '',
  };
}

export function createDraftFromMark(mark: Mark): MarkDraft {
  const { name, kind, facing = NO_FACING, notes = '' } = mark;
  return { coordinates: formatDecimalPosition(mark), name, offeredName: '', kind, facing, notes };
}
