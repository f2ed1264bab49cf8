import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import {
  handOverFile,
  pickBackupFile,
  pickFolder,
  removeCachedFiles,
  removePickedFile,
} from '../../model/device/diaryFiles';
import { dateOf, stampOf } from '../../model/basics/dates.js';
import { phoneRegion } from '../../model/device/locale.js';
import { eraseDiary, exportBackup, restoreBackup, scrubDatabase } from '../../model/storage/backup.js';
import { readBackup } from '../../model/storage/backupFile/readBackup.js';
import { RefusedBackup } from '../../model/storage/backupFile/refusals.js';
import { loadOverview } from '../../model/storage/overview.js';
import { changeSettings } from '../../model/storage/settings.js';
import { flushAutosaves } from '../drafts/autosave.js';
import { diaryStore, perform, replaceDiary } from '../common/diary.js';
import { dismissNotice, showFailure, showNotice } from '../common/notice.js';
import { diaryQuery } from '../common/queries.js';
import { useStored } from '../common/useStored.js';
import { followLanguage } from '../language/choice.js';
import { endProgress, onProgress } from './fileProgress.js';
import { currentSettings } from './settings.js';

const JSON_FILE = { mimeType: 'application/json', UTI: 'public.json' };

const fileName = (now) => `food-diary-${dateOf(now)}.json`;

/** With the time, since the folder may hold an earlier backup of the day. */
const nameInFolder = (now) => `food-diary-${stampOf(now).slice(0, 19).replace(/T/, '-').replaceAll(':', '')}.json`;

/** The date is noted only when `deliver` knows that the file was saved. */
const exportDiary = async (deliver, nameAt, done) => {
  await flushAutosaves();
  const now = new Date();
  const lastExportAt = stampOf(now);
  const produce = (write) => exportBackup(diaryStore(), lastExportAt, write, onProgress);
  const saved = await deliver({ ...JSON_FILE, name: nameAt(now), dialogTitle: t`Save your backup` }, produce);
  const note = (session) => changeSettings(session, { lastExportAt });
  if (!saved || (await perform(note, { failed: t`The backup was made, but its date could not be noted.` }))) {
    showNotice(done);
  }
};

/**
 * The file itself is now the diary's last export; the date inside it is that of the export before.
 * A language that was chosen on this device stays.
 */
const settleSettings = (session, { exportedAt }) => {
  const { language } = currentSettings();
  return changeSettings(session, { lastExportAt: exportedAt, ...(language && { language }) });
};

const checkPickedFile = async (file) => {
  try {
    return await readBackup(file, { onProgress });
  } catch (error) {
    removePickedFile();
    throw error;
  }
};

const removeLeftovers = async () => {
  try {
    await scrubDatabase(diaryStore());
    removeCachedFiles();
    showNotice(t`All data deleted`);
  } catch (error) {
    showFailure(t`The diary was deleted, but traces of it may remain on this device.`, error, removeLeftovers);
  }
};

/**
 * `working` names the step under way, `question` is the restore or erase that awaits its confirmation,
 * and `refusal` is the RefusedBackup of the last file. `saveToFolder` is null where there are no folders to pick.
 */
export const useBackup = () => {
  const present = useStored(diaryQuery(['overview'], loadOverview));
  const [working, setWorking] = useState(null);
  const [question, setQuestion] = useState(null);
  const [refusal, setRefusal] = useState(null);

  const pickedFile = question?.file;
  useEffect(() => (pickedFile ? removePickedFile : undefined), [pickedFile]);

  const attempt = (failed, step) => async () => {
    dismissNotice();
    setRefusal(null);
    try {
      await step();
    } catch (error) {
      if (!(error instanceof RefusedBackup)) return showFailure(failed, error);
      setQuestion(null);
      setRefusal(error);
    } finally {
      setWorking(null);
      endProgress();
    }
  };

  const replaceWith = async (step, replace) => {
    setWorking(step);
    // If replacing fails, the diary stays, and so must what was being typed.
    await flushAutosaves();
    await replaceDiary(replace);
    await followLanguage();
    setQuestion(null);
  };

  return {
    present,
    working,
    question,
    refusal,
    exportBackup: attempt(t`The backup could not be made.`, () => {
      setWorking('export');
      return exportDiary(handOverFile, fileName, t`Backup file made. It is kept only if you saved or sent it.`);
    }),
    saveToFolder:
      pickFolder &&
      attempt(t`The backup could not be saved.`, async () => {
        const saveThere = await pickFolder();
        if (!saveThere) return;
        setWorking('export');
        await exportDiary(saveThere, nameInFolder, t`Backup saved to the folder`);
      }),
    chooseBackup: attempt(t`The file could not be read.`, async () => {
      const file = await pickBackupFile();
      if (!file) return;
      setWorking('check');
      setQuestion({ kind: 'restore', file, backup: await checkPickedFile(file) });
    }),
    restore: attempt(t`The backup was not restored, and the diary is unchanged.`, async () => {
      await replaceWith('restore', (store) =>
        restoreBackup(store, question.file, { onProgress, finish: settleSettings }),
      );
      showNotice(t`Backup restored`);
    }),
    askToErase: () => {
      dismissNotice();
      setQuestion({ kind: 'erase' });
    },
    erase: attempt(t`Nothing was deleted.`, async () => {
      await replaceWith('erase', (store) => eraseDiary(store, phoneRegion()));
      await removeLeftovers();
    }),
    cancel: () => working == null && setQuestion(null),
  };
};
