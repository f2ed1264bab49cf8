import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { create } from 'zustand';
import { stampOf } from '../../model/basics/dates.js';
import { handOverFile, pickFolder } from '../../model/device/diaryFiles';
import { phoneNotation } from '../../model/device/notation.js';
import { periodProblem, usualPeriodKey, usualPeriods } from '../../model/diary/periods.js';
import { loadLoggedDates } from '../../model/storage/periods.js';
import { readDiary } from '../common/diary.js';
import { dismissNotice, showFailure, showNotice } from '../common/notice.js';
import { useToday } from '../common/today.js';
import { endProgress, onProgress } from '../settings/fileProgress.js';
import { currentSettings } from '../settings/settings.js';

const CSV_FILE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

// Not a screen's own, since the work goes on when the screen is left, and several tabs may have it open.
const useWorking = create(() => false);

/** Resolves to whether the file is known to be saved. */
const makeFile = async (deliver, { dates, layout }, nameEnding = '') => {
  const { writeSpreadsheet } = await import('./writeSpreadsheet.js');
  const request = { dates, layout, units: currentSettings(), notation: phoneNotation() };
  const name = `diary-${layout}-${dates[0]}_${dates.at(-1)}${nameEnding}.csv`;
  return deliver({ ...CSV_FILE, name, dialogTitle: t`Export a spreadsheet` }, (write) =>
    readDiary((session) => writeSpreadsheet(session, request, write, onProgress)),
  );
};

const share = async (contents) => {
  const saved = await makeFile(handOverFile, contents);
  showNotice(saved ? t`Spreadsheet saved` : t`Spreadsheet made. It is kept only if you saved or sent it.`);
};

const saveToFolder = async (contents) => {
  const saveThere = await pickFolder();
  if (!saveThere) return;
  // With the time, since the folder may hold an earlier file of these days.
  await makeFile(saveThere, contents, `_${stampOf(new Date()).slice(11, 19).replaceAll(':', '')}`);
  showNotice(t`Spreadsheet saved`);
};

const exportPeriod = async (finish, period, layout) => {
  dismissNotice();
  useWorking.setState(true);
  try {
    const dates = await readDiary((session) => loadLoggedDates(session, period));
    if (dates.length > 0) await finish({ dates, layout });
    else showNotice(t`Nothing is logged in this period. Choose other days.`);
  } catch (error) {
    showFailure(t`The spreadsheet could not be made.`, error);
  } finally {
    useWorking.setState(false);
    endProgress();
  }
};

/** Starts on `givenPeriod`, if there is one. `saveToFolder` is null where there are no folders to pick. */
export const useSpreadsheet = (givenPeriod) => {
  const today = useToday();
  const [period, setPeriod] = useState(givenPeriod ?? usualPeriods(today).last30Days);
  const [layout, setLayout] = useState('days');
  const working = useWorking();
  const problem = periodProblem(period);
  const exportWith = (finish) => () => exportPeriod(finish, period, layout);
  return {
    period,
    setPeriod,
    usualPeriod: usualPeriodKey(period, today),
    setUsualPeriod: (key) => setPeriod(usualPeriods(today)[key]),
    layout,
    setLayout,
    working,
    disabled: working || problem != null,
    problem,
    share: exportWith(share),
    saveToFolder: pickFolder && exportWith(saveToFolder),
  };
};
