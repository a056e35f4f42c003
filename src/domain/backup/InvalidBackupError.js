/**
 * A file that cannot be restored. `docs/backup-format.md` lists each `status`.
 * `damagedPart` is a table name or 'photos', if the damage is confined to it.
 */
export class InvalidBackupError extends Error {
  constructor(status, damagedPart) {
    super(`Invalid backup: status=${status}, damagedPart=${damagedPart}`);
    this.status = status;
    this.damagedPart = damagedPart;
  }
}
