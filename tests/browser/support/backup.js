import { control, openTab, tap, text, tapOn } from './actions.js';

// Years of diary on a busy machine.
const PATIENT = { timeout: 90000 };

/** From any tab. */
export const openBackupScreen = async (page) => {
  await openTab(page, 'Settings');
  const entry = control(page, /^Backup and restore/);
  await entry.or(control(page, 'Export a backup')).first().waitFor();
  if (await entry.isVisible()) await tapOn(entry);
};

/** On the Backup screen. `file` is a path, or Playwright's `{ name, mimeType, buffer }`. */
export const chooseBackup = async (page, file) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Restore from a file')]);
  await chooser.setFiles(file);
};

export const confirmRestore = async (page) => {
  await tapOn(control(page, 'Replace my diary'), PATIENT);
  await text(page, 'Backup restored').waitFor(PATIENT);
};

/** On the Backup screen, or in its sheet with that `button`. Resolves to the finished download. */
export const downloadBackup = async (page, button = 'Export a backup') => {
  const [download] = await Promise.all([page.waitForEvent('download', PATIENT), tap(page, button)]);
  await download.path();
  return download;
};

/** With the app open: replaces the diary through the real screen, and ends on Home with Settings at its start. */
export const restoreBackup = async (page, file) => {
  await openBackupScreen(page);
  await chooseBackup(page, file);
  await confirmRestore(page);
  await tap(page, 'Back');
  await openTab(page, 'Home');
  await control(page, /^Meals, /).waitFor();
};
