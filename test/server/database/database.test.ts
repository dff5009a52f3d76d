import { migrateDatabase } from '../../../server/database/database';
import { setUpPurchaseServers } from '../../support/purchase-server';

const { runQuery, getDatabase } = setUpPurchaseServers();

test('four instances that migrate an empty database together all succeed', async () => {
  await runQuery('drop schema drizzle, public cascade; create schema public');

  await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(getDatabase().url)));

  expect(await runQuery('select * from checkout_attempts')).toEqual([]);
});
