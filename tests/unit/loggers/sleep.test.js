import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { sleepForm } from '../../../model/diary/forms/sleep.js';
import { submit } from './submit.js';

const slept = (date, bedtime, wakeTime) => submit(sleepForm, { bedtime, wakeTime }, { date });

beforeEach(() => {
  process.env.TZ = 'Europe/Amsterdam';
});

test('acceptance 9: 23:30 to 07:00 is 7 h 30 m, on the wake date', () => {
  assert.deepEqual(slept('2027-01-06', '23:30', '07:00').row, {
    date: '2027-01-06',
    bedtime: '2027-01-05T23:30:00+01:00',
    wakeTime: '2027-01-06T07:00:00+01:00',
    minutes: 450,
    quality: null,
  });
});

test('the Amsterdam clock changes shorten and lengthen the night', () => {
  assert.equal(slept('2027-03-28', '23:30', '07:00').row.minutes, 390);
  assert.equal(slept('2027-10-31', '23:30', '07:00').row.minutes, 510);
  assert.match(slept('2027-03-28', '01:45', '02:30').problem, /clocks changed/);
});

test('a sleep by day stays on one date', () => {
  const { bedtime, minutes } = slept('2027-01-06', '08:30', '15:00').row;
  assert.deepEqual([bedtime, minutes], ['2027-01-06T08:30:00+01:00', 390]);
});

test('20 hours is the longest window, and equal times are refused', () => {
  assert.equal(slept('2027-01-06', '11:00', '07:00').row.minutes, 1200);
  assert.equal(slept('2027-01-06', '10:59', '07:00').problem, 'Sleep can be at most 20 hours.');
  assert.equal(slept('2027-01-06', '07:00', '07:00').problem, 'Bedtime and wake time are the same.');
});

test('two times overrule a typed duration, and one time does not', () => {
  assert.equal(submit(sleepForm, { hours: 'many', bedtime: '23:00', wakeTime: '06:00' }).row.minutes, 420);
  const { minutes, bedtime } = submit(sleepForm, { hours: '6', bedtime: '23:00' }).row;
  assert.deepEqual([minutes, bedtime], [360, '2027-01-05T23:00:00+01:00']);
  assert.equal(slept('2027-01-06', null, '07:00').row.minutes, null);
});

test('after a journey, an edit keeps the window and a corrected time stays in its zone', () => {
  const entry = slept('2027-03-28', '23:30', '07:00').row;
  for (const zone of ['Asia/Tokyo', 'America/Los_Angeles', 'UTC']) {
    process.env.TZ = zone;
    assert.deepEqual(submit(sleepForm, { quality: 4 }, { entry }).row, { ...entry, quality: 4 });
    assert.deepEqual(submit(sleepForm, { wakeTime: '07:15' }, { entry }).row, {
      ...entry,
      wakeTime: '2027-03-28T07:15:00+02:00',
      minutes: 405,
    });
  }
});

test('moving a night to another date works it out for that date', () => {
  const entry = slept('2027-03-27', '23:30', '07:00').row;
  assert.equal(submit(sleepForm, { date: '2027-03-28' }, { entry }).row.minutes, 390);
});
