// Ten years of a one-hour outdoor run every day take about 0.8 GB.
export const MAX_BACKUP_SIZE_BYTES = 2e9;

/** A restore that was refused for a reason that the user can act on. */
export class RestoreError extends Error {
  name = 'RestoreError';

  /** @param {'oversized'|'foreign'|'newerVersion'|'truncated'|'corrupt'|'unfinishedRun'} reason */
  constructor(reason, message) {
    super(message);
    this.reason = reason;
  }
}

export function assertBackupSize(sizeBytes) {
  if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new RestoreError(
      'oversized',
      `sizeBytes must be at most ${MAX_BACKUP_SIZE_BYTES}, received ${sizeBytes}`,
    );
  }
}
