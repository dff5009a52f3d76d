import { getLocalDatabaseUrl, prepareDatabase } from './local-database';
import { startDevServer } from './start-dev-server';

async function runDevServer(): Promise<void> {
  const databaseUrl = getLocalDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const { url } = await startDevServer({
    databaseUrl,
    environment: process.env,
    logger: { level: 'warn' },
  });
  console.log(`Purchase server with test payments: ${url}`);
}

runDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
