/** Each reason has a message under `backup.errors`. */
type BackupErrorReason =
  | 'notBackup'
  | 'damaged'
  | 'notUtf8'
  | 'newerVersion'
  | 'multipleBackups'
  | 'unsafePath'
  | 'invalidValue'
  | 'duplicateRecord'
  | 'danglingReference'
  | 'entryMoveMismatch'
  | 'transferMismatch'
  | 'noPaymentMethod'
  | 'noCategory'
  | 'jsonTooLarge'
  | 'archiveTooLarge'
  | 'insufficientSpace';

/** A refusal to export or restore whose cause the user can be told. */
export class BackupError extends Error {
  /** `detail` is shown untranslated: a JSON path, a file name or a size. */
  constructor(
    readonly reason: BackupErrorReason,
    readonly detail: string | null = null,
  ) {
    super(`Backup rejected with reason ${reason} and detail ${detail}`);
  }
}
