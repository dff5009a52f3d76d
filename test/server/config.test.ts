import { parseEnvironment, productionEnvironmentSchema } from '../../server/config';
import { createProductionEnvironment, generatePrivateKey } from '../support/production-environment';

function parseWith(overrides) {
  return parseEnvironment(productionEnvironmentSchema, createProductionEnvironment(overrides));
}

test('unset optional variables get their defaults', () => {
  expect(parseWith({})).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8787,
    PRODUCT_PRICE: 499,
    PRODUCT_CURRENCY: 'USD',
    RATE_LIMIT_PER_MINUTE: 60,
    TRUSTED_PROXIES: [],
  });
});

test('TRUSTED_PROXIES accepts a list with spaces', () => {
  const config = parseWith({ TRUSTED_PROXIES: ' 192.0.2.0/24, ::1 ' });

  expect(config.TRUSTED_PROXIES).toEqual(['192.0.2.0/24', '::1']);
});

test.each([
  ['STRIPE_SECRET_KEY', '', 'missing'],
  ['STRIPE_SECRET_KEY', 'pk_test_example', 'expected a key that starts with sk_ or rk_'],
  ['PUBLIC_URL', 'http://store.example', 'expected an https:// URL'],
  ['DATABASE_URL', 'localhost', 'expected a postgres:// URL'],
  ['PRODUCT_PRICE', '5.00', 'expected an integer in minor units, such as 499'],
  ['PRODUCT_CURRENCY', 'UKP', 'expected an ISO 4217 code, such as USD'],
  ['TRUSTED_PROXIES', 'true', 'expected IP addresses or CIDR ranges'],
  ['ENTITLEMENT_PRIVATE_KEY', 'secret', 'expected an Ed25519 key from `npm run generate:keys`'],
])('%s=%s is refused with "%s"', (name, value, message) => {
  expect(() => parseWith({ [name]: value })).toThrow(
    new Error(`Invalid environment:\n  ${name}: ${message}`),
  );
});

test('a private key of another type is refused', () => {
  expect(() => parseWith({ ENTITLEMENT_PRIVATE_KEY: generatePrivateKey('x25519') })).toThrow(
    'expected an Ed25519 key',
  );
});
