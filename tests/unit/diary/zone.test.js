import fc from 'fast-check';
import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { dateOf, hourOf, shiftDate, stampAt, stampOf } from '../../../model/basics/dates.js';
import { setZone } from '../../../model/basics/zone.js';
import { shiftMonth } from '../../../model/diary/calendar.js';

const ZONES = [
  'Europe/Amsterdam',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Australia/Lord_Howe',
  'UTC',
];

afterEach(() => setZone(null));

test('with Date left in another zone, a moment reads as it would in the phone’s', () => {
  const moments = fc.date({ min: new Date('1995-01-02'), max: new Date('2060-01-01'), noInvalidDate: true });
  const agrees = (zone, moment) => {
    process.env.TZ = zone;
    setZone(null);
    const there = [stampOf(moment), moment.getDate(), moment.getHours()];
    process.env.TZ = 'Pacific/Pago_Pago';
    setZone(zone);
    assert.deepEqual([stampOf(moment), Number(dateOf(moment).slice(8)), hourOf(moment)], there);
    assert.deepEqual([shiftDate('2027-01-31', 1), shiftMonth('2027-01', 1)], ['2027-02-01', '2027-02']);
  };
  fc.assert(fc.property(fc.constantFrom(...ZONES), moments, agrees), { seed: 3, numRuns: 200 });
});

test('a typed time gets the offset of its own date, also where the clocks change', () => {
  setZone('Europe/Amsterdam');
  const stamps = [
    '03-28T01:59:00+01',
    '03-28T02:30:00+02',
    '03-28T03:00:00+02',
    '10-31T02:30:00+02',
    '10-31T03:00:00+01',
  ];
  for (const stamp of stamps)
    assert.equal(stampAt(`2027-${stamp.slice(0, 5)}`, stamp.slice(6, 11)), `2027-${stamp}:00`);
});

test('a zone that the engine does not know leaves it in its own', () => {
  process.env.TZ = 'Asia/Kolkata';
  setZone('Nowhere/Known');
  assert.equal(stampOf(new Date('2027-01-06T20:00:00Z')), '2027-01-07T01:30:00+05:30');
});
