const { z } = require('zod');

const BACKEND_URL_ERROR =
  'BACKEND_URL must be the backend’s https:// address. Only APP_VARIANT=development may omit it or use http://.';

const commonSettings = {
  APP_ID: z
    .string()
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, 'APP_ID must look like com.example.youngflood.')
    .default('app.youngflood'),
  BUILD_NUMBER: z
    .string()
    .regex(/^[1-9]\d{0,8}$/, 'BUILD_NUMBER must be a positive integer of at most 9 digits.')
    .default('1'),
  SHARE_URL: z
    .url({ protocol: /^https$/, error: 'SHARE_URL must be an https:// address.' })
    .optional(),
  ANDROID_MAPS_API_KEY: z.string().optional(),
};

const buildSettingsSchema = z.discriminatedUnion(
  'APP_VARIANT',
  [
    z.object({
      ...commonSettings,
      APP_VARIANT: z.literal('development'),
      BACKEND_URL: z
        .url({ protocol: /^https?$/, error: BACKEND_URL_ERROR })
        .default('http://localhost:8787'),
    }),
    z.object({
      ...commonSettings,
      APP_VARIANT: z.enum(['preview', 'production']),
      BACKEND_URL: z.url({ protocol: /^https$/, error: BACKEND_URL_ERROR }),
    }),
  ],
  { error: 'APP_VARIANT must be development, preview or production.' },
);

/** Validates the build's environment variables. An empty variable counts as unset. */
function parseBuildSettings(environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = buildSettingsSchema.safeParse({ APP_VARIANT: 'production', ...variables });
  if (result.success) return result.data;
  const messages = result.error.issues.map(issue => issue.message);
  throw new Error(`${messages.join('\n')}\nSee docs/releasing.md.`);
}

module.exports = { parseBuildSettings };
