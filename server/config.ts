import proxyaddr from 'proxy-addr';
import { z } from 'zod';
import { describeIssues } from './util/describeIssues';

const urlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });

function createIntegerSchema(min: number, max: number) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.int(error).min(min).max(max));
}

function isProxyList(ranges: string[]): boolean {
  try {
    proxyaddr.compile(ranges);
    return true;
  } catch {
    return false;
  }
}

const configSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(8787),
  FORECAST_URL: urlSchema.optional(),
  MARINE_URL: urlSchema.optional(),
  FORECAST_API_KEY: z.string().optional(),
  FALLBACK_FORECAST_URL: urlSchema.optional(),
  OPERATOR_CONTACT: z
    .string()
    .regex(/^[!-~]+$/, 'must be an email address or URL in ASCII')
    .optional(),
  GEOCODER_URL: urlSchema.optional(),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, Number.MAX_SAFE_INTEGER).default(1200),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => (list === 'none' ? [] : list.split(',').map(range => range.trim())))
    .refine(isProxyList, 'must be "none" or a comma-separated list of addresses and CIDR ranges')
    .default(['loopback']),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** An empty variable counts as unset. The error names variables and never their values. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  throw new RangeError(describeIssues(result.error));
}
