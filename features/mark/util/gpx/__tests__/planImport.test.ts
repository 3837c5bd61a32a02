import { GOLDEN_GATE, PIER, SYDNEY_HEADS } from '~/test/marks';
import { describeImport, describeSkips } from '../describeImport';
import { planImport } from '../planImport';

const REEF = { name: 'Reef', lat: 50.5, lon: -2.5 };

function planWaypoints(waypoints, savedMarks = []) {
  return planImport({ waypoints, invalidCount: 0, truncatedCount: 0 }, savedMarks);
}

describe('planImport', () => {
  it('adds only the marks of a backup that are not saved', () => {
    expect(planWaypoints([PIER, SYDNEY_HEADS], [PIER, GOLDEN_GATE])).toMatchObject({
      waypoints: [SYDNEY_HEADS],
      skipCounts: { alreadySaved: 1 },
    });
  });

  it('recognises a saved mark whose position a plotter has rounded', () => {
    expect(planWaypoints([{ ...PIER, lat: 51.499999997 }], [PIER]).waypoints).toEqual([]);
  });

  it('keeps waypoints that share only a name or only a position', () => {
    const waypoints = [REEF, { ...REEF, name: 'Wreck' }, { ...REEF, lat: 50.6 }];
    expect(planWaypoints(waypoints).waypoints).toEqual(waypoints);
  });

  it('merges the notes of a repeated waypoint', () => {
    const repeats = ['Kelp', 'Sand', 'Kelp'].map(notes => ({ ...REEF, notes }));
    expect(planWaypoints(repeats)).toMatchObject({
      waypoints: [{ notes: 'Kelp\nSand' }],
      skipCounts: { repeated: 2 },
    });
  });

  it('keeps marks of a backup that differ only in kind', () => {
    expect(planWaypoints([PIER, { ...PIER, kind: 'boat' }]).waypoints).toHaveLength(2);
  });
});

describe('the report', () => {
  const skipCounts = { invalid: 1, alreadySaved: 2, repeated: 0, notChosen: 0 };

  it('totals what was added and skipped', () => {
    expect(describeImport({ addedCount: 5, skipCounts })).toBe('5 marks added, 3 skipped');
  });

  it('gives each reason that applies', () => {
    expect(describeSkips(skipCounts)).toEqual([
      '1 waypoint has no valid position.',
      '2 waypoints are already in your marks.',
    ]);
  });
});
