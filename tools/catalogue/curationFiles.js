import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// `sort` orders whole lines and `sort -t'|' -k1,1` orders ids. They differ when one id starts another; both pass.
const isOutOfOrder = (previousId, id) => previousId > id && `${previousId}|` > `${id}|`;

/** The rows of one file, each with its `place` (file and line). Where there is an `id` column, it is in order. */
export const readCurationFile = (folder, file, columns, report) => {
  const [header, ...lines] = readFileSync(join(folder, file), 'utf8').normalize('NFC').split(/\r?\n/);
  if (header !== columns.join('|')) {
    report(`${file}:1`, `the first line must be ${columns.join('|')}`);
    return [];
  }

  const rows = [];
  lines.forEach((line, index) => {
    if (line === '') return;
    const place = `${file}:${index + 2}`;
    const cells = line.split('|').map((cell) => cell.trim());
    if (cells.length !== columns.length) {
      report(place, `${cells.length} columns, not ${columns.length}`);
      return;
    }
    const row = { place, ...Object.fromEntries(columns.map((column, position) => [column, cells[position]])) };
    const previous = rows.at(-1);
    if (previous?.id && isOutOfOrder(previous.id, row.id))
      report(place, `not sorted: ${row.id} follows ${previous.id}`);
    rows.push(row);
  });
  return rows;
};

export const curationFileNames = (folder, kind) =>
  readdirSync(join(folder, kind))
    .filter((name) => name.endsWith('.psv'))
    .sort();

/** The rows of every .psv file in `folder/kind`. An id occurs once. */
export const readCurationRows = (folder, kind, columns, report) => {
  const files = curationFileNames(folder, kind);
  const byId = new Map();
  for (const row of files.flatMap((name) => readCurationFile(folder, `${kind}/${name}`, columns, report))) {
    if (byId.has(row.id)) report(row.place, `duplicate id ${row.id}, also at ${byId.get(row.id).place}`);
    else byId.set(row.id, row);
  }
  return [...byId.values()];
};

export const splitList = (cell) =>
  cell
    .split(';')
    .map((part) => part.trim())
    .filter(Boolean);

/** "slice:35;cup:240" as [{name, grams}]. Grams are NaN where they are not a number. */
export const splitWeights = (cell) =>
  splitList(cell).map((part) => {
    const [name, grams] = part.split(':');
    return { name: name.trim(), grams: Number(grams) };
  });
