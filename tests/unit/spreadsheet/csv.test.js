import { parse } from 'csv-parse/sync';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { csvLines } from '../../../model/basics/csv.js';

const COLUMNS = [
  { key: 'date' },
  { key: 'grams', decimals: 1 },
  { key: 'salt' },
  { key: 'fat' },
  { key: 'note', typed: true },
];

const readBack = (note) => parse(csvLines(COLUMNS, [{ note }], { decimalMark: '.' }))[0].at(-1);

test('the separator and decimals follow the region, and unknown is blank where 0 is 0', () => {
  const row = { date: '2027-01-06', grams: 1234.56, salt: null, fat: 0, note: 'Crème' };
  const lineIn = (region, decimalMark) => csvLines(COLUMNS, [row], { region, decimalMark });
  assert.equal(lineIn('MX', '.'), '2027-01-06,1234.6,,0,Crème\r\n');
  assert.equal(lineIn('ES', ','), '2027-01-06;"1234,6";;0;Crème\r\n');
  assert.equal(lineIn('CH', ','), '2027-01-06;1234.6;;0;Crème\r\n');
});

test('text that would be read as a formula, a number or a date gets an apostrophe', () => {
  const formulas = [
    '=1+1',
    '+ milk',
    '- tired\n- cold',
    '@home',
    '\tA1',
    '\rA1',
    ' =A1',
    '\n=A1',
    '＝A1',
    '＋a',
    '－a',
    '＠a',
  ];
  for (const note of [...formulas, '7/10', '007', '-5']) assert.equal(readBack(note), `'${note}`);
});

test('any other text comes back as it was typed', () => {
  for (const note of ['2 eggs', 'a = b', 'said "no"; left,\tlate', 'one\r\ntwo\nthree', 'Zoë’s 🍰', ' padded ']) {
    assert.equal(readBack(note), note);
  }
});
