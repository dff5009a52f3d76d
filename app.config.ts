import type { ConfigContext } from 'expo/config';
import * as z from 'zod';

/** Repeated from `dev/purchases`, so that a release builds without that directory. */
const DEV_PUBLIC_KEY = 'bbFTrksSp60iP23kDsz90Ie57Ss5Yj_xJeNA9mvwg0w';
const RELEASE_PROFILES = ['preview', 'production'];
const PUBLIC_KEY_ERROR = 'must be the public key that `npm run generate:keys` prints';

const releaseEnvironmentSchema = z.object({
  EXPO_PUBLIC_STORE_URL: z.url({
    protocol: /^https$/,
    error: 'must be the HTTPS URL of the purchase server',
  }),
  EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY: z
    .string(PUBLIC_KEY_ERROR)
    .regex(/^[\w-]{43}$/, PUBLIC_KEY_ERROR)
    .refine(
      (key) => key !== DEV_PUBLIC_KEY,
      'must not be the dev key, whose private half is public',
    ),
});

/** Passes `app.json` through, and stops a release build that could not sell the unlock safely. */
export default function checkConfig({ config }: ConfigContext): ConfigContext['config'] {
  const profile = process.env.EAS_BUILD_PROFILE ?? 'development';
  if (!RELEASE_PROFILES.includes(profile)) return config;

  const { error } = releaseEnvironmentSchema.safeParse(process.env);
  if (!error) return config;
  const problems = error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new Error(`Invalid environment for EAS_BUILD_PROFILE=${profile}: ${problems.join('; ')}`);
}
