import { interpolateLinear } from '~/lib/math';
import { findFirstIndex } from '~/lib/sortedArray';

/** An event at a subordinate station, with the reference station's event that it was offset from. */
export type Shifted<Event> = Event & { reference: Event };

interface Segment<Event> {
  previous: Shifted<Event>;
  next: Shifted<Event>;
  /** The instant that lies the same fraction of the way between the two reference events. */
  referenceTime: number;
}

/** The events either side of `time`. `events` must be in time order and surround it. */
export function findSegment<Event extends { time: number }>(
  events: readonly Shifted<Event>[],
  time: number,
): Segment<Event> {
  const nextIndex = findFirstIndex(events, event => event.time > time);
  const previous = events[nextIndex - 1];
  const next = events[nextIndex];
  if (!previous || !next) throw new RangeError('events must surround time');
  const fraction = (time - previous.time) / (next.time - previous.time);
  const referenceTime = interpolateLinear(previous.reference.time, next.reference.time, fraction);
  return { previous, next, referenceTime };
}
