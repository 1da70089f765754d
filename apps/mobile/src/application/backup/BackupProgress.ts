export type BackupProgress = {
  step:
    | 'signingIn'
    | 'listing'
    | 'collecting'
    | 'sharing'
    | 'uploading'
    | 'reading'
    | 'validating'
    | 'snapshotting'
    | 'restoring';
  /** The completed share of `step` in [0, 1]; undefined when it is unknown. */
  fraction?: number;
};

/** An operation awaits the result before its next synchronous step, so the screen can paint. */
export type ProgressListener = (progress: BackupProgress) => Promise<void>;

export const ignoreProgress: ProgressListener = () => Promise.resolve();
