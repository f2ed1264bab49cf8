import { formatNumber } from '../../basics/format.js';
import { problem } from '../../basics/problems.js';

/**
 * A file that will not be restored. Its message and its `reason` are problems. Any `detail` is a diagnostic in the
 * terms of the file format, for whoever mends the file.
 */
export class RefusedBackup extends Error {
  constructor(message, reason, detail = null) {
    super(message);
    Object.assign(this, { reason, detail });
  }
}

export const invalid = (reason, detail) => new RefusedBackup(problem('invalidBackup'), reason, detail);

export const otherKind = (detail) => invalid(problem('fileOfOtherKind'), detail);

export const cutShort = (detail) => invalid(problem('fileCutShort'), detail);

export const damaged = (detail) => invalid(problem('backupDamaged'), detail);

export const damagedRow = (table, index, fault) => damaged(`${table} row ${formatNumber(index + 1)} ${fault}.`);

export const tooNew = () => new RefusedBackup(problem('newerBackup'), problem('updateToRestore'));

export const quoted = (name) => `“${name.length > 40 ? `${name.slice(0, 40)}…` : name}”`;
