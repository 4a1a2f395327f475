import { z } from 'zod';

const MAX_BACKUP_CHARS = 2_000_000;

/**
 * PUT /v1/backup. `version` is the one being replaced, 0 for none; any other answers 409
 * `backup_changed`.
 */
export const backupRequest = z.object({
  ciphertext: z.base64().max(MAX_BACKUP_CHARS),
  version: z.int().nonnegative(),
});

/** GET and PUT /v1/backup. With no backup, `ciphertext` is null and `version` is 0. */
export const backupReply = z.object({ ciphertext: z.string().nullable(), version: z.int() });
export type BackupReply = z.infer<typeof backupReply>;
