import { generateKeyPairSync } from 'node:crypto';

export function generatePrivateKey(keyType) {
  const { privateKey } = generateKeyPairSync(keyType);
  return privateKey.export({ format: 'der', type: 'pkcs8' }).toString('base64');
}

/** Returns the variables that the production server requires, with valid values. */
export function createProductionEnvironment(overrides = {}) {
  return {
    DATABASE_URL: 'postgres://127.0.0.1/store',
    PUBLIC_URL: 'https://store.example',
    STRIPE_SECRET_KEY: 'sk_test_example',
    STRIPE_WEBHOOK_SECRET: 'whsec_example',
    ENTITLEMENT_PRIVATE_KEY: generatePrivateKey('ed25519'),
    ...overrides,
  };
}
