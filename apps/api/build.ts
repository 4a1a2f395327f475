import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { bundle } from '@rail/config/bundle';

const sources = readdirSync('src', { recursive: true, encoding: 'utf8' }).map((path) =>
  join('src', path),
);

void bundle({
  entries: sources.filter((path) => /^src.main\.ts$|\.(worker|command)\.ts$/.test(path)),
  assets: sources.filter((path) => /^migrations$|-assets$/.test(basename(path))),
});
