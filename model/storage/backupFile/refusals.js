import { formatNumber } from '../../basics/format.js';

/** A file that will not be restored: a headline, the `reason` in everyday words, and the technical `detail`, if any. */
export class RefusedBackup extends Error {
  constructor(message, reason, detail = null) {
    super(message);
    Object.assign(this, { reason, detail });
  }
}

export const invalid = (reason, detail) => new RefusedBackup("This file isn't a valid backup", reason, detail);

export const otherKind = (detail) =>
  invalid('It is another kind of file. A backup’s name starts with “food-diary”.', detail);

export const cutShort = (detail) => invalid('The file is cut short or damaged.', detail);

export const damaged = (detail) => invalid('Part of the backup is damaged or was changed. Try another copy.', detail);

export const damagedRow = (table, index, problem) => damaged(`${table} row ${formatNumber(index + 1)} ${problem}.`);

export const tooNew = () =>
  new RefusedBackup('This backup is from a newer version of the app', 'Update the app to restore it.');

export const quoted = (name) => `“${name.length > 40 ? `${name.slice(0, 40)}…` : name}”`;
