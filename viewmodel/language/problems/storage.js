import { t } from '@lingui/core/macro';
import { formatNumber } from '../../../model/basics/format.js';

export const STORAGE_PROBLEMS = {
  newerDiary: () => t`This diary was saved by a newer version of the app. Update the app to open it.`,
  databaseInUse: () => t`The database is in use elsewhere.`,
  insecurePage: () => t`Browsers only keep a diary for pages on localhost or HTTPS.`,
  openInAnotherTab: () => t`The diary is open in another tab. Close that tab, then retry.`,
  invalidBackup: () => t`This file isn't a valid backup`,
  newerBackup: () => t`This backup is from a newer version of the app`,
  updateToRestore: () => t`Update the app to restore it.`,
  fileOfOtherKind: () => t`It is another kind of file. A backup’s name starts with “food-diary”.`,
  fileIsPicture: () => t`It is a photo or a video, not a backup.`,
  fileIsPacked: () => t`It is a zip or another packed file. If a backup is in it, unpack it first.`,
  fileIsPdf: () => t`It is a PDF document, not a backup.`,
  fileEmpty: () => t`The file is empty.`,
  fileCutShort: () => t`The file is cut short or damaged.`,
  fileGarbled: () =>
    t`Some of its letters are damaged, perhaps by a program that saved it again. Try the original file.`,
  fileTooLarge: ({ megabytes, max }) => {
    const size = formatNumber(megabytes);
    return t`The file is too large: it is ${size} MB, and a backup is at most ${max} MB.`;
  },
  periodBackwards: () => t`The first day is after the last day. Change one of them.`,
  backupDamaged: () => t`Part of the backup is damaged or was changed. Try another copy.`,
};
