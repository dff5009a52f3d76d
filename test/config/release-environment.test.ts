import checkConfig from '../../app.config';
import devKeyPair from '../../dev/purchases/dev-key-pair.json';

const VALID_ENVIRONMENT = {
  EXPO_PUBLIC_STORE_URL: 'https://store.example.com',
  EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY: 'A'.repeat(43),
};

function loadConfig(environment: object) {
  jest.replaceProperty(process, 'env', environment);
  return checkConfig({ config: { name: 'App' } });
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, 'development'])('the profile %s needs no store settings', (profile) => {
  expect(loadConfig({ EAS_BUILD_PROFILE: profile })).toEqual({ name: 'App' });
});

describe.each(['preview', 'production'])('a %s build', (profile) => {
  test('accepts an HTTPS URL and a public key', () => {
    expect(loadConfig({ EAS_BUILD_PROFILE: profile, ...VALID_ENVIRONMENT })).toEqual({
      name: 'App',
    });
  });

  test.each([
    ['EXPO_PUBLIC_STORE_URL', undefined, 'must be the HTTPS URL'],
    ['EXPO_PUBLIC_STORE_URL', 'http://store.example.com', 'must be the HTTPS URL'],
    ['EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY', undefined, 'must be the public key'],
    ['EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY', 'short', 'must be the public key'],
    ['EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY', devKeyPair.publicKey, 'must not be the dev key'],
  ])('refuses %s=%s', (name, value, expectedMessage) => {
    const environment = { EAS_BUILD_PROFILE: profile, ...VALID_ENVIRONMENT, [name]: value };

    expect(() => loadConfig(environment)).toThrow(`${name} ${expectedMessage}`);
  });
});
