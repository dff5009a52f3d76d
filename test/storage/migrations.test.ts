import { readFileSync } from 'node:fs';

import journal from '../../src/storage/migrations/meta/_journal.json';
import embedded from '../../src/storage/migrations.generated.json';

test('the embedded migrations equal the SQL files', () => {
  const files = journal.entries.map(({ tag }) =>
    readFileSync(`src/storage/migrations/${tag}.sql`, 'utf8'),
  );

  expect(Object.values(embedded.migrations)).toEqual(files);
});
