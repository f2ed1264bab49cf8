import { parse } from 'csv-parse/sync';
import { DEFAULT_SETTINGS } from '../../../model/basics/schemas/app.js';
import { WHOLE_DIARY } from '../../../model/diary/periods.js';
import { loadLoggedDates } from '../../../model/storage/periods.js';
import '../../support/english.js';

const { writeSpreadsheet } = await import('../../../viewmodel/spreadsheet/writeSpreadsheet.js');

/** The exported rows, read back as objects with their cells under the columns' titles. */
export const sheetOf = (store, layout, { period = WHOLE_DIARY, units } = {}) =>
  store.read(async (session) => {
    const pieces = [];
    const dates = await loadLoggedDates(session, period);
    const request = { dates, layout, units: { ...DEFAULT_SETTINGS, ...units }, notation: { decimalMark: '.' } };
    await writeSpreadsheet(session, request, (piece) => pieces.push(piece));
    return parse(pieces.join(''), { bom: true, columns: true });
  });
