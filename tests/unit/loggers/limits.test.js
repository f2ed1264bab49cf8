import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatWater } from '../../../model/basics/format.js';
import { activityForm } from '../../../model/diary/forms/activity.js';
import { moodForm } from '../../../model/diary/forms/mood.js';
import { sleepForm } from '../../../model/diary/forms/sleep.js';
import { stepsForm } from '../../../model/diary/forms/steps.js';
import { waterForm } from '../../../model/diary/forms/water.js';
import { stepGoalField } from '../../../model/diary/stepGoal.js';
import { openForm, submit } from './submit.js';

const OUNCES = { settings: { waterUnit: 'oz' } };

// Form, field, column, what is accepted with its stored value, and what is refused.
const LIMITS = {
  'water in ml': [waterForm, 'amount', 'ml', { 1: 1, 3000: 3000, '3,000': 3000 }, ['0', '3001', '2.5', '-1', 'a']],
  'water in ounces': [waterForm, 'amount', 'ml', { 0.1: 3, 8: 237, '101,4': 2999 }, ['0', '0.09', '101.5'], OUNCES],
  'activity minutes': [activityForm, 'minutes', 'minutes', { 1: 1, 1440: 1440 }, ['0', '1441', '1.5']],
  steps: [stepsForm, 'steps', 'steps', { 0: 0, 100000: 100000, '8.000': 8000, '': null }, ['-1', '100001', '8.5']],
  'sleep hours': [sleepForm, 'hours', 'minutes', { 20: 1200, '7,5': 450 }, ['0', '20.02', '21']],
  'sleep minutes': [sleepForm, 'minutes', 'minutes', { 1: 1, 90: 90, 1200: 1200 }, ['0', '1201']],
};

for (const [name, [form, field, column, accepted, refused, given]] of Object.entries(LIMITS)) {
  test(`${name}: just inside and just outside`, () => {
    for (const [typed, stored] of Object.entries(accepted)) {
      assert.equal(submit(form, { [field]: typed }, given).row[column], stored, typed);
    }
    for (const typed of refused) assert.match(submit(form, { [field]: typed }, given).problem, /^Enter /, typed);
  });
}

test('hours and minutes together stop at 20 hours', () => {
  assert.equal(submit(sleepForm, { hours: '19', minutes: '60' }).row.minutes, 1200);
  assert.equal(submit(sleepForm, { hours: '20', minutes: '1' }).problem, 'Sleep can be at most 20 hours.');
});

test('ratings run from 1 to 5', () => {
  for (const [form, field] of [
    [sleepForm, 'quality'],
    [moodForm, 'mood'],
    [moodForm, 'energy'],
  ]) {
    for (const rating of [1, 5]) assert.equal(submit(form, { [field]: rating }).row[field], rating);
    for (const rating of [0, 6]) assert.ok(submit(form, { [field]: rating }).problem);
  }
});

test('a note holds 2,000 characters', () => {
  for (const form of [moodForm, activityForm]) {
    assert.equal(submit(form, { note: 'a'.repeat(2000) }).row.note.length, 2000);
    assert.equal(submit(form, { note: 'a'.repeat(2001) }).problem, 'Use at most 2,000 characters.');
  }
});

test('the step goal runs from 1 to 100,000, and blank removes it', () => {
  assert.deepEqual(
    ['1', '100 000', ''].map((typed) => stepGoalField.parse(typed)),
    [1, 100000, null],
  );
  for (const typed of ['0', '100001']) assert.equal(stepGoalField.safeParse(typed).success, false);
});

test('ounces read back as typed, and an edit in ounces keeps the stored millilitres', () => {
  for (let tenths = 1; tenths <= 1014; tenths++) {
    const { ml } = submit(waterForm, { amount: String(tenths / 10) }, OUNCES).row;
    assert.equal(formatWater(ml, 'oz'), `${tenths / 10} fl oz`);
  }
  for (const ml of [250, 3000]) {
    const entry = { date: '2027-01-05', time: null, ml };
    assert.equal(submit(waterForm, { date: '2027-01-04' }, { ...OUNCES, entry }).row.ml, ml);
    assert.equal(submit(waterForm, {}, { ...OUNCES, prefill: { ml } }).row.ml, ml);
  }
});

test('every untouched form is blank', () => {
  for (const form of [waterForm, activityForm, sleepForm, stepsForm, moodForm]) {
    const { fields, opened } = openForm(form);
    assert.equal(form.isBlank(fields, opened), true);
  }
});
