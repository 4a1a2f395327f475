import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The Chromium on PATH. Where there is none, Playwright uses its own. */
export function chromiumOnPath() {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);
}

export const launchOptions = {
  executablePath: chromiumOnPath(),
  args: ['--disable-quic', '--disable-background-networking', '--disable-component-update'],
};
