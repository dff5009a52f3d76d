// Embeds drizzle-kit's SQL files in one JSON module, which Metro bundles with no resolver option.
import { readFileSync, writeFileSync } from 'node:fs';

import journal from '../../src/storage/migrations/meta/_journal.json';

const migrations = Object.fromEntries(
  journal.entries.map(({ idx, tag }) => [
    `m${String(idx).padStart(4, '0')}`,
    readFileSync(`src/storage/migrations/${tag}.sql`, 'utf8'),
  ]),
);

writeFileSync(
  'src/storage/migrations.generated.json',
  `${JSON.stringify({ journal, migrations }, null, 2)}\n`,
);
