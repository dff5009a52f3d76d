import { parseEnvironment, productionEnvironmentSchema } from './config';
import { createServer } from './create-server';
import { migrateDatabase } from './database/database';
import { RETURN_PATH } from './http/return-page';
import { createStripeGateway } from './payments/stripe-gateway';

async function startServer(): Promise<void> {
  const config = parseEnvironment(productionEnvironmentSchema, process.env);
  await migrateDatabase(config.DATABASE_URL).catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${message || code}`);
  });

  const app = await createServer({
    config,
    databaseUrl: config.DATABASE_URL,
    signingKey: config.ENTITLEMENT_PRIVATE_KEY,
    gateway: createStripeGateway({
      secretKey: config.STRIPE_SECRET_KEY,
      webhookSecret: config.STRIPE_WEBHOOK_SECRET,
      returnUrl: config.PUBLIC_URL.replace(/\/$/, '') + RETURN_PATH,
    }),
    logger: { level: 'info' },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  await app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
