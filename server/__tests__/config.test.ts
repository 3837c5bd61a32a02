import { parseConfig } from '../config';

test('listens on loopback and trusts only a local proxy by default', () => {
  expect(parseConfig({})).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8787,
    TRUSTED_PROXIES: ['loopback'],
  });
});

test('treats an empty variable as unset', () => {
  expect(parseConfig({ PORT: '', GEOCODER_URL: '' })).toEqual(parseConfig({}));
});

test('splits TRUSTED_PROXIES at commas', () => {
  const config = parseConfig({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' });
  expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});

test.each([
  ['PORT', '70000'],
  ['PORT', '80a'],
  ['FORECAST_URL', 'ftp://example.com/?apikey=secret'],
  ['GEOCODER_URL', 'photon'],
  ['RATE_LIMIT_PER_MINUTE', '-3'],
  ['TRUSTED_PROXIES', 'proxy.example.com'],
  ['OPERATOR_CONTACT', 'two\nlines'],
  ['LOG_LEVEL', 'loud'],
])('rejects %s=%j by name, without quoting the value', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ [name]: value });
  expect(parseInvalidConfig).toThrow(`${name} must be`);
  expect(parseInvalidConfig).not.toThrow(value);
});
