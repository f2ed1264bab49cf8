import { useState } from 'react';
import { handOverBackup, removeCachedBackups, withPickedFile } from '../../model/device/backupFiles';
import { dateOf, stampOf } from '../../model/basics/dates.js';
import { DEFAULT_SETTINGS } from '../../model/basics/schemas/app.js';
import { phoneRegion } from '../../model/device/locale.js';
import { eraseDiary, exportBackup, restoreBackup, scrubDatabase } from '../../model/storage/backup.js';
import { RefusedBackup, readBackupFile } from '../../model/storage/backupFile.js';
import { loadOverview, overviewOfBackup } from '../../model/storage/overview.js';
import { changeSettings } from '../../model/storage/settings.js';
import { flushAutosaves } from '../drafts/autosave.js';
import { diaryStore, perform, replaceDiary } from '../common/diary.js';
import { dismissNotice, showFailure, showNotice } from '../common/notice.js';
import { diaryQuery } from '../common/queries.js';
import { useStored } from '../common/useStored.js';

const exportDiary = async () => {
  await flushAutosaves();
  const now = new Date();
  const lastExportAt = stampOf(now);
  await handOverBackup(`food-diary-${dateOf(now)}.json`, await exportBackup(diaryStore(), lastExportAt));
  const noted = await perform((session) => changeSettings(session, { lastExportAt }), {
    failed: 'The backup was made, but its date could not be noted.',
  });
  if (noted) showNotice('Backup file made. It is kept only if you saved or sent it.');
};

/** The file itself is now the diary's last export; the date inside it is that of the export before. */
const asLastExport = (backup) => ({
  tables: {
    ...backup.tables,
    Settings: [{ ...(backup.tables.Settings[0] ?? DEFAULT_SETTINGS), lastExportAt: backup.exportedAt }],
  },
});

const removeLeftovers = async () => {
  try {
    await scrubDatabase(diaryStore());
    removeCachedBackups();
    showNotice('All data deleted');
  } catch (error) {
    showFailure('The diary was deleted, but traces of it may remain on this device.', error, removeLeftovers);
  }
};

/**
 * `working` names the step under way, `question` is the restore or erase that awaits its confirmation,
 * and `refusal` is the RefusedBackup of the last file.
 */
export const useBackup = () => {
  const present = useStored(diaryQuery(['overview'], loadOverview));
  const [working, setWorking] = useState(null);
  const [question, setQuestion] = useState(null);
  const [refusal, setRefusal] = useState(null);

  const attempt = (failed, step) => async () => {
    dismissNotice();
    setRefusal(null);
    try {
      await step();
    } catch (error) {
      if (error instanceof RefusedBackup) setRefusal(error);
      else showFailure(failed, error);
    } finally {
      setWorking(null);
    }
  };

  const replaceWith = async (step, replace) => {
    setWorking(step);
    // If replacing fails, the diary stays, and so must what was being typed.
    await flushAutosaves();
    await replaceDiary(replace);
    setQuestion(null);
  };

  return {
    present,
    working,
    question,
    refusal,
    exportBackup: attempt('The backup could not be made.', () => {
      setWorking('export');
      return exportDiary();
    }),
    chooseBackup: attempt('The file could not be read.', () =>
      withPickedFile(async (file) => {
        setWorking('check');
        const backup = await readBackupFile(file);
        setQuestion({ kind: 'restore', backup, overview: overviewOfBackup(backup) });
      }),
    ),
    restore: attempt('The backup was not restored, and the diary is unchanged.', async () => {
      await replaceWith('restore', (store) => restoreBackup(store, asLastExport(question.backup)));
      showNotice('Backup restored');
    }),
    askToErase: () => {
      dismissNotice();
      setQuestion({ kind: 'erase' });
    },
    erase: attempt('Nothing was deleted.', async () => {
      await replaceWith('erase', (store) => eraseDiary(store, phoneRegion()));
      await removeLeftovers();
    }),
    cancel: () => working == null && setQuestion(null),
  };
};
