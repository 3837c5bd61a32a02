import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '~/contract';
import { findArea } from '~/features/coverage/api/findArea';
import { searchSpecies } from '~/features/species/api/searchSpecies';
import type { Position } from '~/lib/geo';
import { dumpGuide } from './dumpGuide';

class UsageError extends Error {}

const decimalSchema = z.string().trim().min(1).transform(Number);
const positionSchema = z.tuple([
  decimalSchema.pipe(latitudeSchema),
  decimalSchema.pipe(longitudeSchema),
]);

function parsePosition(argument: string): Position {
  const result = positionSchema.safeParse(argument.split(','));
  if (!result.success) {
    throw new UsageError(`"${argument}" is not LAT,LON with LAT in -90..90 and LON in -180..180`);
  }
  const [lat, lon] = result.data;
  return { lat, lon };
}

function runCommand([command, ...operands]: string[]): unknown {
  switch (command) {
    case 'dump':
      return dumpGuide();
    case 'area':
      return operands.map(operand => findArea(parsePosition(operand))?.code ?? null);
    case 'search':
      return operands.map(query => searchSpecies(query).map(match => match.species.scientificName));
    default:
      throw new UsageError('Usage: npm run guide -- dump | area LAT,LON... | search WORD...');
  }
}

try {
  console.log(JSON.stringify(runCommand(process.argv.slice(2))));
} catch (error) {
  if (!(error instanceof UsageError)) throw error;
  console.error(error.message);
  process.exitCode = 2;
}
