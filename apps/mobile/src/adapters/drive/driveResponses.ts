import { z } from 'zod';
import { BackupError, type BackupErrorReason } from '@/domain/backup/BackupError';
import type { StoredBackup } from '@/services/BackupStore';

/** The `fields` parameter that selects what `fileSchema` reads. */
export const FILE_FIELDS = 'id,name,createdTime,size';

export const fileSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    createdTime: z.iso.datetime({ offset: true }),
    size: z.string().default('0'),
  })
  .transform(({ id, name, createdTime, size }): StoredBackup => ({
    id,
    name,
    createdAt: new Date(createdTime),
    byteCount: Number(size),
  }));

export const fileListSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.string().optional(),
});

const errorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

/** Returns undefined when `body` is not JSON or does not match `schema`. */
function tryParseBody<Output>(schema: z.ZodType<Output>, body: string): Output | undefined {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    return undefined;
  }
}

export function parseBody<Output>(schema: z.ZodType<Output>, body: string): Output {
  const value = tryParseBody(schema, body);
  if (value === undefined) throw new BackupError('unavailable', `Unexpected response: ${body}`);
  return value;
}

export function getErrorReason(status: number, body: string): BackupErrorReason {
  const driveReason = tryParseBody(errorSchema, body)?.error.errors[0]?.reason;
  if (status === 401) return 'signInRequired';
  if (status === 404) return 'notFound';
  if (driveReason === 'storageQuotaExceeded') return 'driveFull';
  if (driveReason === 'insufficientPermissions') return 'permissionMissing';
  return status >= 500 ? 'unavailable' : 'refused';
}
