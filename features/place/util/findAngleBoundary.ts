import { CoordinateError } from '../model/coordinateProblem';
import type { CoordinateToken } from '../model/coordinateToken';

type Tokens = readonly CoordinateToken[];

function listIndexes(tokens: Tokens, type: CoordinateToken['type']): number[] {
  return tokens.flatMap((token, index) => (token.type === type ? [index] : []));
}

/** Labels and letters either lead both angles ("N51 W3") or follow them ("51N 3W"). */
function findByMarkers(tokens: Tokens, type: 'label' | 'hemisphere'): number | undefined {
  const [firstIndex, secondIndex] = listIndexes(tokens, type);
  if (firstIndex === undefined || secondIndex === undefined) return undefined;
  if (firstIndex > 0) return firstIndex + 1;
  return secondIndex < tokens.length - 1 ? secondIndex : undefined;
}

function findBySeparator(tokens: Tokens): number | undefined {
  const indexes = listIndexes(tokens, 'separator');
  if (indexes.length > 1) throw new CoordinateError('ambiguousSplit');
  return indexes[0];
}

/** A sign or a degree symbol starts an angle, and decimals end one. */
function findByNumberShape(tokens: Tokens): number | undefined {
  const numbers = tokens.filter(token => token.type === 'number');
  const start = numbers.slice(1).find(({ sign, unitIndex }, previousIndex) => {
    const followsDecimals = unitIndex === null && numbers[previousIndex]?.hasDecimals;
    return sign !== null || unitIndex === 0 || followsDecimals;
  });
  return start && tokens.indexOf(start);
}

/** Bare numbers, as in "51 30 3 12", divide equally. */
function findByCount(tokens: Tokens): number | undefined {
  const areBare = tokens.every(token => token.type === 'number' && token.unitIndex === null);
  if (!areBare || tokens.length === 1) return undefined;
  if (tokens.length % 2 === 1) throw new CoordinateError('ambiguousSplit');
  return tokens.length / 2;
}

/** The index at which the second angle starts; `undefined` if `tokens` hold only one angle. */
export function findAngleBoundary(tokens: Tokens): number | undefined {
  return (
    findByMarkers(tokens, 'label') ??
    findByMarkers(tokens, 'hemisphere') ??
    findBySeparator(tokens) ??
    findByNumberShape(tokens) ??
    findByCount(tokens)
  );
}
