import { findUnshippableSources } from '../findUnshippableSources';

it.each([
  '/dev/services/devBilling.ts',
  '/server/app.ts',
  '/test/marks.ts',
  '/lib/__tests__/geo.test.ts',
])('reports %s', source => {
  expect(findUnshippableSources(['/index.ts', source])).toEqual([source]);
});

it('allows the app’s files, and a library’s own dev directory', () => {
  const sources = ['/index.ts', '/services/device.ts', '/node_modules/library/dev/index.js'];
  expect(findUnshippableSources(sources)).toEqual([]);
});

it('rejects paths that are not from the repository’s root', () => {
  expect(() => findUnshippableSources(['/home/app/index.ts'])).toThrow('"/index.ts"');
});
