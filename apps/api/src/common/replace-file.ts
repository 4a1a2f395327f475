import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** The old file stays until the new one is whole, so a crash or a full disk cannot spoil it. */
export async function replaceFile(path: string, bytes: Uint8Array): Promise<void> {
  const tempPath = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(tempPath, bytes, { flush: true });
    await rename(tempPath, path);
  } finally {
    await rm(tempPath, { force: true });
  }
}
