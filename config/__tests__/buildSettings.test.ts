import { parseBuildSettings } from '../buildSettings';

const BACKEND_URL = 'https://api.example.com';

describe.each([undefined, 'production', 'preview'])('with APP_VARIANT=%s', APP_VARIANT => {
  it.each([undefined, '', 'http://api.example.com', 'api.example.com'])(
    'rejects BACKEND_URL=%s',
    backendUrl => {
      expect(() => parseBuildSettings({ APP_VARIANT, BACKEND_URL: backendUrl })).toThrow(
        'BACKEND_URL must be the backend’s https:// address',
      );
    },
  );
});

it('defaults the development variant to the local backend', () => {
  expect(parseBuildSettings({ APP_VARIANT: 'development' }).BACKEND_URL).toBe(
    'http://localhost:8787',
  );
});

it('treats an empty variable as unset', () => {
  const settings = parseBuildSettings({ BACKEND_URL, ANDROID_MAPS_API_KEY: '' });
  expect(settings.ANDROID_MAPS_API_KEY).toBeUndefined();
});

it.each([
  ['APP_VARIANT', 'staging'],
  ['APP_ID', 'young-flood'],
  ['BUILD_NUMBER', '1.5'],
  ['SHARE_URL', 'example.com'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseBuildSettings({ BACKEND_URL, [name]: value })).toThrow(`${name} must`);
});
