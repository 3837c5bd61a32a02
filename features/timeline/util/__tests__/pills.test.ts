import fc from 'fast-check';
import { createPillShapes } from '../pills';

const SCENE_WIDTH = 672;

test('pills neither overlap nor leave the scene', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(SCENE_WIDTH), { minLength: 1, maxLength: 5 }), positions => {
      const pills = positions
        .sort((a, b) => a - b)
        .map(x => ({ x, y: 0, text: 'HW 18:49 · 10.9' }));
      const boxes = createPillShapes(pills, SCENE_WIDTH).filter(shape => shape.kind === 'rect');
      const edges = [0, ...boxes.flatMap(box => [box.x, box.x + box.width]), SCENE_WIDTH];
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
    }),
    { seed: 1 },
  );
});
