import { parseEnv } from 'node:util';

import { parseEnvironment, productionEnvironmentSchema } from '../../server/config';
import { signEntitlementToken } from '../../server/purchases/entitlement-token';
import { verifyEntitlementToken } from '../../src/purchases/entitlement-token';
import { createProductionEnvironment } from '../support/production-environment';
import { runScript } from '../support/run-script';

test('the printed public key verifies tokens signed with the printed private key', async () => {
  const keys = parseEnv(runScript('server/generate-keys.ts').stdout);
  const config = parseEnvironment(productionEnvironmentSchema, createProductionEnvironment(keys));
  const claims = { productId: 'full-unlock', transactionId: 'transaction-1' };

  const token = await signEntitlementToken(claims, config.ENTITLEMENT_PRIVATE_KEY);

  expect(verifyEntitlementToken(token, keys.EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY)).toEqual(claims);
});
