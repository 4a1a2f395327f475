import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { bundle } from '@rail/config/bundle';

const BACKEND = '../api/dist';

void bundle({
  entries: ['src/main.ts'],
  // The bundle holds the backend, which reads its workers and assets from beside itself.
  assets: readdirSync(BACKEND)
    .filter((name) => !/^main\.js$|\.command\.js$/.test(name))
    .map((name) => join(BACKEND, name)),
});
