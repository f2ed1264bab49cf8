import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitWeights } from '../../../tools/catalogue/curationFiles.js';
import { portionsAndDensity } from '../../../tools/catalogue/portions.js';

const portionsOf = (description, curated, measures, group = 'fruit') => {
  const entry = {
    group,
    density: null,
    portions: splitWeights(curated).map(({ name, grams }) => ({ unit: name, grams })),
  };
  const row = {
    description,
    density: null,
    measures: Object.entries(measures).map(([text, grams]) => ({ text, grams })),
  };
  return portionsAndDensity(entry, row)
    .portions.map(({ unit, grams }) => `${unit}:${grams}`)
    .join(';');
};

test('a medium one, or one named after the food, is a piece', () => {
  assert.equal(portionsOf('Fig', 'serving:90', { '1 small': 40, '1 medium': 50 }), 'serving:90;piece:50;small:40');
  assert.equal(portionsOf('Prunes, stewed', 'serving:90', { '1 prune with juice': 30 }), 'serving:90;piece:30');
  assert.equal(portionsOf('Fruit salad', 'bowl:200', { '1 grape': 5 }), 'bowl:200');
});

test('a morsel of a dish is not a piece of it', () => {
  assert.equal(portionsOf('Sweet and sour chicken', 'plate:300', { '1 piece': 18 }, 'dishes'), 'plate:300');
});

test('a small one is never lighter than a mini one', () => {
  const measures = { '1 small pita': 28, '1 medium pita': 57, '1 large pita': 85 };
  assert.equal(portionsOf('Bread, pita', 'piece:60;mini:30', measures, 'bread'), 'piece:60;mini:30;large:85');
});

test('a measure of several, or of part of a cup, gives the weight of one', () => {
  assert.equal(
    portionsOf('Crisps', 'serving:30', { '10 chips': 20, '0.5 cup, crushed': 25 }),
    'serving:30;piece:2;cup:50',
  );
});

test('a size that does not fit around our own piece keeps its ratio to the medium', () => {
  const measures = { '1 small': 160, '1 medium': 200, '1 large': 240, '1 extra large': 300 };
  assert.equal(portionsOf('Apple', 'piece:150', measures), 'piece:150;small:120;large:240');
});

test('pizza comes in slices and wholes, never in pieces', () => {
  const measures = { '1 piece, medium pizza': 90, '1 piece, large pizza': 120, '1 medium pizza (12" diameter)': 700 };
  assert.equal(portionsOf('Pizza, cheese', 'slice:100', measures), 'slice:100;whole:700;large:120');
});

test('a drink has sizes of its default, and no pieces', () => {
  const measures = { '1 fl oz': 30, '1 small': 360, '1 medium': 480, '1 large': 600, '1 can (12 fl oz)': 360 };
  assert.equal(portionsOf('Coffee', 'cup:160', measures, 'drinks'), 'cup:160;can:360;small:120;large:200');
});

test('measures that nobody eats by are left out', () => {
  const measures = { '1 cubic inch': 17, 'Guideline amount per sandwich': 20, '1 cup, dry, yields': 500, '1 oz': 28 };
  assert.equal(portionsOf('Rice', 'serving:150', { ...measures, '1 cup': 0 }), 'serving:150');
});
