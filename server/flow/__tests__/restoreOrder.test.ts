import { HOUR_MS } from '~/lib/time';
import { restoreOrder } from '../restoreOrder';

/** Takes and returns "type@hour" tokens. */
function reorderTokens(tokens) {
  const points = tokens.split(' ').map(token => {
    const [type, hour] = token.split('@');
    return { type, time: hour * HOUR_MS, isSlack: type === 'slack' };
  });
  return restoreOrder(points)
    .map(({ type, time }) => `${type}@${time / HOUR_MS}`)
    .join(' ');
}

test('leaves ordered points alone', () => {
  const tokens = 'ebb@0 slack@3 flood@5 flood@7 slack@9';
  expect(reorderTokens(tokens)).toBe(tokens);
});

test('moves a peak that overtook its slack to the middle of its stream', () => {
  expect(reorderTokens('slack@2 flood@5 slack@4 ebb@7')).toBe('slack@2 flood@3 slack@4 ebb@7');
});

test('drops a stream that ends before it starts', () => {
  expect(reorderTokens('slack@0 ebb@3 slack@7 flood@6 slack@5 ebb@9 slack@12')).toBe(
    'slack@0 ebb@3 ebb@9 slack@12',
  );
});
