import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fieldText, readNumber } from '../../../model/basics/numbers.js';

test('a comma and a point are the same decimal mark', () => {
  for (const typed of ['1,5', '1.5', ' 1.50 ', '１,５']) assert.deepEqual(readNumber(typed), { value: 1.5 });
  for (const typed of ['0,475', '.475']) assert.deepEqual(readNumber(typed), { value: 0.475 });
});

test('a whole number may be grouped in any usual way', () => {
  for (const typed of ['8000', '8.000', '8,000', '8 000', '8\u202F000']) {
    assert.deepEqual(readNumber(typed, { whole: true }), { value: 8000 });
  }
});

test('anything else gets a message, never a guess', () => {
  for (const typed of ['1,500', '1.2.3', '12abc', '1e3', '-4', ',', '0x10'])
    assert.ok(readNumber(typed).problem, typed);
  for (const typed of ['8,5', '80,00', '1,000.000']) assert.ok(readNumber(typed, { whole: true }).problem, typed);
  assert.deepEqual(readNumber('  '), { value: null });
});

test('what a field shows for a value can be read back', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 1e6, noNaN: true }), (value) => {
      assert.ok(Math.abs(readNumber(fieldText(value)).value - value) <= 0.0051);
    }),
    { seed: 2027 },
  );
});

test('the digits and separators of any keypad are read', () => {
  const typed = { '٢٥٠': 250, '١٫٥': 1.5, '۱۲٫۷۵': 12.75, '\u200f١٢٬٠٠٠': 12000, '९०': 90, '٠،٩': 0.9 };
  for (const [text, value] of Object.entries(typed)) assert.deepEqual(readNumber(text), { value }, text);
});
