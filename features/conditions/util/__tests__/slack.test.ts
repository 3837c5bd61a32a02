import { listTurnSlacks } from '../slack';

test('slack by the tide table is 30 minutes either side of a turn', () => {
  const turn = { time: Date.parse('2027-01-09T10:10Z'), type: 'HW', heightM: 5 };
  expect(listTurnSlacks([turn])).toEqual([
    { start: Date.parse('2027-01-09T09:40Z'), end: Date.parse('2027-01-09T10:40Z') },
  ]);
});
