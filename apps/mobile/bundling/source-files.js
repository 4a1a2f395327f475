const { readdirSync } = require('node:fs');
const { join } = require('node:path');

/** The path of every file that the app is written in. */
module.exports = ['../app', '../src', '../../../packages/shared/src']
  .flatMap((root) => readdirSync(join(__dirname, root), { recursive: true, withFileTypes: true }))
  .filter((entry) => entry.isFile())
  .map((entry) => join(entry.parentPath, entry.name));
