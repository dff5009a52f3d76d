import { createPrivateKey } from 'node:crypto';

import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { optionalEnvironmentSchema, parseEnvironment } from '../../server/config';
import { createServer, type ServerDependencies } from '../../server/create-server';
import devKeyPair from '../purchases/dev-key-pair.json';
import { getCheckoutPath } from './checkout-pages';
import { registerCheckoutRoutes } from './checkout-routes';
import { createFakePaymentGateway, type FakePaymentGateway } from './fake-payment-gateway';

interface DevServerOptions extends Pick<ServerDependencies, 'databaseUrl' | 'logger'> {
  environment: Record<string, string | undefined>;
  /** Instances that share a database must share the gateway too, as real ones share Stripe. */
  gateway?: FakePaymentGateway;
}

interface DevServer {
  url: string;
  app: FastifyInstance;
  gateway: FakePaymentGateway;
}

/** Starts the production server with the dev signing key and the fake gateway handed in. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, logger, environment } = options;
  const config = parseEnvironment(optionalEnvironmentSchema, environment);
  const signingKey = createPrivateKey({
    format: 'jwk',
    key: { kty: 'OKP', crv: 'Ed25519', x: devKeyPair.publicKey, d: devKeyPair.privateKey },
  });
  const gateway =
    options.gateway ?? createFakePaymentGateway((id) => app.listeningOrigin + getCheckoutPath(id));

  const app = await createServer({ config, databaseUrl, gateway, signingKey, logger });
  // The browser preview has another origin. A phone needs no CORS.
  await app.register(cors);
  await app.register(registerCheckoutRoutes, { gateway });
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  return { url, app, gateway };
}
