import moment from 'moment';

/** Uses the basic format of ISO 8601, because some share targets reject a colon in a name. */
export function createBackupFileName(exportedAt: Date): string {
  return `ppl-backup-${moment.utc(exportedAt).format('YYYYMMDD[T]HHmmss[Z]')}.json`;
}

export function isBackupFileName(fileName: string): boolean {
  return /^ppl-backup-.+\.json$/.test(fileName);
}
