import { parseIsoDate } from '~/lib/time';
import { createTestConditions, METRIC_FORMATTER } from '~/test/conditions';
import { PIER } from '~/test/marks';
import { createTestReplies } from '~/test/replies';
import { describePicture } from '../describePicture';

function getPictureText(replyOptions) {
  const options = { firstDay: parseIsoDate('2027-01-08'), dayCount: 1, ...replyOptions };
  const subject = { mark: PIER, replies: createTestReplies(options), formatter: METRIC_FORMATTER };
  const { zone, days } = createTestConditions(options);
  const { headerLines, footerLines } = describePicture(subject, zone, days, false);
  return [...headerLines, ...footerLines].join('\n');
}

test('a day on which the clocks change names both offsets', () => {
  const text = getPictureText({ firstDay: parseIsoDate('2027-03-28') });
  expect(text).toContain('Times in London, UTC then UTC+1');
});

test('hours with no swell are said to be rated on wind alone', () => {
  expect(getPictureText({ getWeather: () => ({ swellM: null }) })).toContain('wind alone');
});

test('a wind-against-tide box has its word', () => {
  const text = getPictureText({ getWeather: () => ({ windDirDeg: 270, gustMs: 15 }) });
  expect(text).toContain('Steep');
});

test('a day with no box has no key for one', () => {
  const text = getPictureText({ getWeather: () => ({ windMs: 1, gustMs: 1 }) });
  expect(text).not.toContain('Steep');
});
