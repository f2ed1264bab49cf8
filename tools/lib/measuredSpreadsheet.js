import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { WHOLE_DIARY } from '../../model/diary/periods.js';
import { loadLoggedDates } from '../../model/storage/periods.js';
import { loadSettings } from '../../model/storage/settings.js';
import './english.js';

const { writeSpreadsheet } = await import('../../viewmodel/spreadsheet/writeSpreadsheet.js');

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

const liveHeapMb = () => {
  collectGarbage();
  return process.memoryUsage().heapUsed / 1e6;
};

const writeWholeDiary = async (session, layout, write) => {
  const dates = await loadLoggedDates(session, WHOLE_DIARY);
  const request = { dates, layout, units: await loadSettings(session), notation: { decimalMark: '.' } };
  await writeSpreadsheet(session, request, write);
  return dates.length;
};

/** Writes the whole diary in English, and measures that. `peakHeapMb` is the most that it added to the live heap. */
export const measuredSpreadsheet = async (session, layout, write) => {
  const before = liveHeapMb();
  const [start, cpuAtStart] = [performance.now(), process.cpuUsage()];
  const days = await writeWholeDiary(session, layout, write);
  const ms = Math.round(performance.now() - start);
  const { user, system } = process.cpuUsage(cpuAtStart);
  // A second run, since collecting garbage at every piece would spoil the time.
  let peak = before;
  await writeWholeDiary(session, layout, () => (peak = Math.max(peak, liveHeapMb())));
  return { days, ms, cpuMs: Math.round((user + system) / 1000), peakHeapMb: Number((peak - before).toFixed(1)) };
};
