import { createPrivateKey, type KeyObject } from 'node:crypto';

import * as z from 'zod';

function parseSigningKey(base64Der: string, context: z.RefinementCtx): KeyObject {
  try {
    const key = createPrivateKey({
      key: base64Der,
      encoding: 'base64',
      format: 'der',
      type: 'pkcs8',
    });
    if (key.asymmetricKeyType === 'ed25519') return key;
  } catch {
    // Reported below, like a key of another type.
  }
  context.addIssue('expected an Ed25519 key from `npm run generate:keys`');
  return z.NEVER;
}

/** The variables that have defaults. The dev entry point reads them too. */
export const optionalEnvironmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  PRODUCT_PRICE: z
    .string()
    .regex(/^[1-9]\d{0,7}$/, 'expected an integer in minor units, such as 499')
    .transform(Number)
    .default(499),
  PRODUCT_CURRENCY: z
    .string()
    .toUpperCase()
    .pipe(z.enum(Intl.supportedValuesOf('currency'), 'expected an ISO 4217 code, such as USD'))
    .default('USD'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(60),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.trim().split(/[\s,]+/))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'expected IP addresses or CIDR ranges',
        ),
      ),
    )
    .default([]),
});

export const productionEnvironmentSchema = optionalEnvironmentSchema.extend({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'expected an https:// URL' }),
  STRIPE_SECRET_KEY: z.string().regex(/^[sr]k_/, 'expected a key that starts with sk_ or rk_'),
  STRIPE_WEBHOOK_SECRET: z.string().regex(/^whsec_/, 'expected a secret that starts with whsec_'),
  ENTITLEMENT_PRIVATE_KEY: z.string().transform(parseSigningKey),
});

export type ServerConfig = z.infer<typeof optionalEnvironmentSchema>;

/** Throws one error that names every missing or invalid variable, and never a value. */
export function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${name in variables ? message : 'missing'}`;
  });
  throw new Error(['Invalid environment:', ...lines].join('\n'));
}
