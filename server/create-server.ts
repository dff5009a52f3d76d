import type { KeyObject } from 'node:crypto';

import rateLimit from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import { fastify, type FastifyInstance, type FastifyLoggerOptions } from 'fastify';

import type { ServerConfig } from './config';
import { createAttemptQueries } from './database/attempt-queries';
import { openDatabase } from './database/database';
import { handleError } from './http/error-handler';
import { registerPurchaseRoutes } from './http/purchase-routes';
import { registerReturnPage } from './http/return-page';
import { registerWebhookRoute } from './http/webhook-route';
import type { PaymentGateway, Product } from './payments/payment-gateway';
import { createPurchaseService } from './purchases/purchase-service';
import { createReconciler } from './purchases/reconciler';

const BODY_LIMIT_BYTES = 1024;
const REQUEST_TIMEOUT_MS = 10_000;

export interface ServerDependencies {
  config: ServerConfig;
  /** The address of a migrated database. */
  databaseUrl: string;
  gateway: PaymentGateway;
  signingKey: KeyObject;
  logger: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
}

/** Returns a server that is not yet listening. Closing it closes its database connections. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { config, databaseUrl, gateway, signingKey, logger } = dependencies;
  const app = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    logger: {
      ...logger,
      // Fastify's default serialiser logs the client's address and the full URL.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  });
  const logWarning = (error: Error): void => app.log.warn(error.message);

  const database = openDatabase(databaseUrl, logWarning);
  app.addHook('onClose', () => database.$client.end());

  const product: Product = {
    id: 'full-unlock',
    title: 'Full unlock',
    price: config.PRODUCT_PRICE,
    currency: config.PRODUCT_CURRENCY,
  };
  const queries = createAttemptQueries(database);
  const reconciler = createReconciler({ queries, gateway, onRecheckError: logWarning });
  const service = createPurchaseService({ queries, reconciler, gateway, product, signingKey });

  app.setErrorHandler(handleError);
  // Fastify's default handler logs the full URL.
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ error: 'Route not found' }));
  await app.register(rateLimit, { max: config.RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' });
  await app.register(registerPurchaseRoutes, { service });
  await app.register(registerWebhookRoute, { service });
  await app.register(registerReturnPage);
  app.get('/health', { config: { rateLimit: false } }, async () => {
    await database.execute(sql`select 1`);
    return { status: 'ok' };
  });
  return app;
}
