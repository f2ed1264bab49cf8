import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatNumber, setNotation } from '../../../model/basics/format.js';
import { fieldText, readNumber, withSign, withSumWorkedOut } from '../../../model/basics/numbers.js';
import { problem } from '../../../model/basics/problems.js';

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
  for (const typed of ['1.500', '1.2.3', '12abc', '1e3', '-4', ',', '0b10'])
    assert.ok(readNumber(typed).problem, typed);
  for (const typed of ['8,5', '80,00', '1,000.000']) assert.ok(readNumber(typed, { whole: true }).problem, typed);
  assert.deepEqual(readNumber('  '), { value: null });
});

test('what the app shows for a value can be read back, in any region', (context) => {
  context.after(() => setNotation({}));
  for (const [decimalMark, groupMark] of ['.,', ',.', ',\u202f', '.’']) {
    setNotation({ decimalMark, groupMark });
    assert.equal(fieldText(1.5), `1${decimalMark}5`);
    fc.assert(
      fc.property(fc.nat(1e9), fc.constantFrom(1, 1e3, 1e6, 1e9), (digits, divisor) => {
        const value = digits / divisor;
        for (const shown of [fieldText(value), formatNumber(value, 2)]) {
          assert.ok(Math.abs(readNumber(shown).value - value) <= 0.0051, shown);
        }
      }),
      { seed: 2027 },
    );
  }
});

test('a sum is worked out, products first', () => {
  const sums = { '100 + 30': 130, '36 x 4': 144, '2*30+5X2': 70, '500−120-30': 350, '1/2': 0.5, '90÷4×2': 45 };
  const awkward = { '0,1+0.2': 0.3, '0.3-0.1-0.2': 0, '100 +': 100, '٣×٤': 12, '1,200 + 50': 1250 };
  for (const [text, value] of Object.entries({ ...sums, ...awkward }))
    assert.deepEqual(readNumber(text), { value }, text);
  assert.deepEqual(readNumber('1.5 x 60', { whole: true }), { value: 90 });
  assert.deepEqual(readNumber('8.000 + 1 200', { whole: true }), { value: 9200 });
});

test('a sum that cannot be used says why', () => {
  const codes = { '2-3': 'negativeSum', '4/0': 'dividedByZero', '0/0': 'dividedByZero' };
  for (const [text, code] of Object.entries(codes)) assert.deepEqual(readNumber(text), { problem: problem(code) });
  for (const text of ['+', 'x4', '1++2', '2 x two', '1 1/2', '1½']) {
    assert.deepEqual(readNumber(text), { problem: problem('notNumber') }, text);
  }
  assert.deepEqual(readNumber('10/4', { whole: true }), { problem: problem('notWholeNumber') });
  assert.deepEqual(readNumber('1+'.repeat(1e5)), { problem: problem('tooManyCharacters', { max: 200 }) });
});

test('a sign follows a number, and a field that is left shows the result', () => {
  assert.deepEqual(
    ['', '100', '100+'].map((text) => withSign(text, '×')),
    ['', '100×', '100×'],
  );
  assert.deepEqual(['36x4', '5-5', '1,50', '2-3'].map(withSumWorkedOut), ['144', '0', '1,50', '2-3']);
});

test('the digits and separators of any keypad are read', () => {
  const typed = { '٢٥٠': 250, '١٫٥': 1.5, '۱۲٫۷۵': 12.75, '\u200f١٢٬٠٠٠': 12000, '९०': 90, '٠،٩': 0.9 };
  for (const [text, value] of Object.entries(typed)) assert.deepEqual(readNumber(text), { value }, text);
});
