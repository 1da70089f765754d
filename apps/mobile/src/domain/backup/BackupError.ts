export type BackupErrorReason =
  // The file
  | 'unreadable'
  | 'invalidField'
  | 'newerVersion'
  | 'fileTooLarge'
  | 'dataTooLarge'
  // Drive
  | 'offline'
  | 'signInRequired'
  | 'signInFailed'
  | 'refused'
  | 'driveFull'
  | 'permissionMissing'
  | 'unavailable'
  | 'notFound';

/** An expected failure of a backup or a restore. Its `reason` selects the user's message. */
export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    message: string,
  ) {
    super(message);
  }
}

export class InvalidFieldError extends BackupError {
  /** `fieldPath` is the location in the backup file, such as `sets[3].reps`. */
  constructor(
    readonly fieldPath: string,
    message: string,
  ) {
    super('invalidField', `${fieldPath}: ${message}`);
  }
}

export function hasErrorReason(error: unknown, reason: BackupErrorReason): boolean {
  return error instanceof BackupError && error.reason === reason;
}
