import { HOUR_MS, parseIsoDate } from '~/lib/time';
import { PIER } from '~/test/marks';
import { createTestReplies } from '~/test/replies';
import { NO_FLOW_STATION } from '../../model/site';
import { buildSiteConditions } from '../buildSiteConditions';

const RANGE = { firstDay: parseIsoDate('2027-01-09'), dayCount: 1 };

/** High water at 03:00 and 15:00, low water at 09:00 and 21:00. */
const getRegularHeightM = time => 3 + 2 * Math.sin((Math.PI * time) / (6 * HOUR_MS));

function createReplies(options = {}) {
  return createTestReplies({ ...RANGE, getHeightM: getRegularHeightM, ...options });
}

function buildDay(replies, site = {}, range = RANGE) {
  return buildSiteConditions({ ...PIER, ...site }, replies, range, 'standard').days[0];
}

function listClockHours(day, predicate) {
  return day.hours.filter(predicate).map(hour => hour.minuteOfDay / 60);
}

function setDistance(reply, distanceKm) {
  return { ...reply, station: { ...reply.station, distanceKm } };
}

test('there are no conditions before the first reply', () => {
  expect(buildSiteConditions(PIER, {}, RANGE, 'standard')).toBeNull();
});

test.each([
  ['forecast', 'weather'],
  ['tides', 'tide'],
  ['flow', 'flow'],
  ['sunMoon', 'light'],
])('a missing %s reply removes only the %s', (endpoint, expectedMissingPart) => {
  const [hour] = buildDay({ ...createReplies(), [endpoint]: undefined }).hours;
  const missingParts = ['weather', 'tide', 'flow', 'light'].filter(part => hour[part] === null);
  expect(missingParts).toEqual([expectedMissingPart]);
});

test('the day that the clocks go forward skips 01:00', () => {
  const range = { firstDay: parseIsoDate('2027-03-28'), dayCount: 1 };
  const day = buildDay(createReplies(range), {}, range);
  expect(listClockHours(day, () => true)).toEqual([...Array(24).keys()].filter(hour => hour !== 1));
});

test('in a half-hour zone, an hour takes the forecast hour that it starts in', () => {
  const zone = {
    name: 'Australia/Adelaide',
    country: 'AU',
    offsets: [{ from: '2027-01-01T00:00:00Z', minutes: 630 }],
  };
  expect(buildDay(createReplies({ zone })).hours[0].weather.time).toBe('2027-01-08T13:00:00.000Z');
});

test('flood is the water rising at the middle of the hour', () => {
  const floodHours = listClockHours(
    buildDay(createReplies()),
    hour => hour.tide.direction === 'flood',
  );
  expect(floodHours).toEqual([0, 1, 2, 9, 10, 11, 12, 13, 14, 21, 22, 23]);
});

test('the size of the tide compares the range with the station mean', () => {
  expect(buildDay(createReplies())).toMatchObject({ tideRangeM: 4, tideSize: 'neaps' });
});

test('a day beyond the saved curve has no tide', () => {
  expect(
    buildDay(createReplies(), {}, { ...RANGE, firstDay: RANGE.firstDay + 5 }).tideRangeM,
  ).toBeNull();
});

test.each([
  ['an ebb to the west', -3, 'steep'],
  ['a flood to the east', 3, null],
])('a westerly 18 kn gust over %s of %d kn gives the box %p', (_name, speedKn, expectedBox) => {
  const replies = createReplies({
    getWeather: () => ({ windMs: 5, gustMs: 9.26, windDirDeg: 270 }),
  });
  const samples = replies.flow.samples.map(sample => ({ ...sample, speedKn }));
  const [hour] = buildDay({ ...replies, flow: { ...replies.flow, samples } }).hours;
  expect(hour.windAgainstTide).toBe(expectedBox);
});

describe('slack', () => {
  const TURN_SLACK_HOURS = [2, 3, 8, 9, 14, 15, 20, 21];

  function createSlack(time) {
    return { time, type: 'slack', speedKn: 0 };
  }

  function listSlackHours(flowDistanceKm, site) {
    const replies = createReplies();
    const events = ['2027-01-08T23:10Z', '2027-01-09T05:20Z', '2027-01-10T00:30Z'].map(createSlack);
    const flow = { ...setDistance(replies.flow, flowDistanceKm), events };
    return listClockHours(buildDay({ ...replies, flow }, site), hour => hour.tide.isSlack);
  }

  test('comes from the turns when the flow station is over 2 km away', () => {
    expect(listSlackHours(2.1)).toEqual(TURN_SLACK_HOURS);
  });

  test('comes from a flow station within 2 km', () => {
    expect(listSlackHours(2)).toEqual([5]);
  });

  test('comes from a picked flow station at any distance', () => {
    expect(listSlackHours(20, { flowStationId: 'test/narrows' })).toEqual([5]);
  });

  test('comes from the turns when flow is turned off', () => {
    expect(listSlackHours(1, { flowStationId: NO_FLOW_STATION })).toEqual(TURN_SLACK_HOURS);
  });

  test('is unknown past the last event of the flow station in use', () => {
    const replies = createReplies();
    const events = ['2027-01-08T23:10Z', '2027-01-09T05:20Z'].map(createSlack);
    const flow = { ...setDistance(replies.flow, 1), events };
    expect(buildDay({ ...replies, flow }).hours[11].tide.isSlack).toBeNull();
  });

  test('is unknown until the flow reply says whether a station is near', () => {
    expect(buildDay({ ...createReplies(), flow: undefined }).hours[3].tide.isSlack).toBeNull();
  });
});

test.each([
  [200, undefined, 4],
  [201, undefined, 0],
  [891, 'test/harbour', 4],
])(
  'a tide station %i km away, with tideStationId %p, gives %i turns',
  (distanceKm, tideStationId, expectedCount) => {
    const tides = setDistance(createReplies().tides, distanceKm);
    expect(buildDay({ tides }, { tideStationId }).turns).toHaveLength(expectedCount);
  },
);

test('a secondary peak is a turn beside its main peak', () => {
  const replies = createReplies();
  replies.tides.secondaryPeaks = [{ time: '2027-01-09T01:00:00.000Z', type: 'HW', heightM: 4.9 }];
  expect(buildDay(replies).turns.map(turn => turn.type)).toEqual(['HW', 'HW', 'LW', 'HW', 'LW']);
});
