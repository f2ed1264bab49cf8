import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recipeOfText } from '../../../tools/lib/recipeOfText.js';

const outline = (text) => {
  const { name, servings, items, method, notes } = recipeOfText(text);
  const lines = items.map(({ heading, line }) => (heading ? `${heading}/${line}` : line));
  return { name, servings, lines, method, notes };
};

const PAGE = `Skip to content
Dinners
Baking
About me
Weeknight chili
★★★★★ 4.8 from 112 votes
Jump to Recipe
This is the chili that I make when there are 2 hungry kids and no time at all.
Ingredients
Beef is best here, but turkey works too.
Prep Time
15 mins
Servings
4
Equipment
1 Dutch oven
Ingredients
1x 2x 3x
▢ 1 lb ground beef
▢ 1 can kidney beans
To serve
▢ Sour cream
Instructions
1. Brown the beef.
Advertisement
2. Simmer for 40 minutes.
Notes
It freezes well.
Nutrition
Calories: 412kcal
Protein: 30g`;

test('a whole page gives its name, servings, lines, method and notes, and nothing else', () => {
  assert.deepEqual(outline(PAGE), {
    name: 'Weeknight chili',
    servings: 4,
    lines: ['1 lb ground beef', '1 can kidney beans', 'To serve/Sour cream'],
    method: '1. Brown the beef.\n2. Simmer for 40 minutes.',
    notes: 'It freezes well.',
  });
});

test('a byte-order mark, CRLF and no-break spaces change nothing', () => {
  assert.deepEqual(outline(`\ufeff${PAGE.replaceAll('\n', '\r\n').replaceAll(' ', '\u00a0')}`), outline(PAGE));
});

const PLAIN = { name: null, servings: null, method: null, notes: null };

const WITHOUT_HEADINGS = {
  '300 g rice, 500 g chicken, 2 onions and salt': { lines: ['300 g rice', '500 g chicken', '2 onions', 'salt'] },
  'oats, milk, banana': { lines: ['oats', 'milk', 'banana'] },
  '50 g oats with 200 ml milk': { lines: ['50 g oats', '200 ml milk'] },
  '300 g rice + 2 eggs': { lines: ['300 g rice', '2 eggs'] },
  'oats\nmilk\nbanana': { lines: ['oats', 'milk', 'banana'] },
  'olive oil\n2 eggs': { lines: ['olive oil', '2 eggs'] },
  'spinach\n2 eggs': { lines: ['spinach', '2 eggs'] },
  'Pancakes\n2 eggs\n100 g flour\nWhisk and fry.': {
    name: 'Pancakes',
    lines: ['2 eggs', '100 g flour'],
    method: 'Whisk and fry.',
  },
  '3 bean salad\nServes 4 to 6\n\n2 cans beans\nsalt\n\nSimmer\nLeave to cool': {
    ...{ name: '3 bean salad', servings: 4, lines: ['2 cans beans', 'salt'], method: 'Simmer\nLeave to cool' },
  },
  '15-minute soup\n\n2 leeks\n\n1 l stock\n\npepper\n\nBoil it all.': {
    ...{ name: '15-minute soup', lines: ['2 leeks', '1 l stock', 'pepper'], method: 'Boil it all.' },
  },
  'Scones\nPrep: 10 mins | Cook: 12 mins | Makes 8\n250 g flour\nGlaze:\n1 egg': {
    ...{ name: 'Scones', servings: 8, lines: ['250 g flour', 'Glaze/1 egg'] },
  },
  'Muffins\nYield: 12 muffins\n1. 2 eggs\n2. 200 g flour\n1. Mix it all well\n2. Bake for 20 minutes': {
    ...{
      name: 'Muffins',
      servings: 12,
      lines: ['2 eggs', '200 g flour'],
      method: '1. Mix it all well\n2. Bake for 20 minutes',
    },
  },
};

test('without headings, the parts are told by their look', () => {
  const read = Object.keys(WITHOUT_HEADINGS).map(outline);
  assert.deepEqual(
    read,
    Object.values(WITHOUT_HEADINGS).map((parts) => ({ ...PLAIN, ...parts })),
  );
});

const SITE_LAYOUTS = {
  'Food Weekly\nEasy chicken curry\nPen Name\nServes 4\nIngredients\nNutrition\n2 leeks': {
    name: 'Easy chicken curry',
    servings: 4,
    lines: ['2 leeks'],
  },
  'Ingredients\n1 onion\nthinly sliced\n1 can chickpeas\n(400 g)\ndrained and rinsed\nchopped parsley\ncloves\n£4.50': {
    lines: ['1 onion, thinly sliced', '1 can chickpeas (400 g), drained and rinsed', 'chopped parsley', 'cloves'],
  },
  'Hier is een lekker recept voor soep:\n\n## Preisoep\n### Ingrediënten\n* 2 preien\n### Bereiding\n**Snijd** de prei.':
    { name: 'Preisoep', lines: ['2 preien'], method: 'Snijd de prei.' },
  'Dinners\nMeals\nIngredients\nOccasions\nBeef stew\n12 reviews\nIngredients\n2 leeks': {
    name: 'Beef stew',
    lines: ['2 leeks'],
  },
  'Nasi (4 pers)\n400 g rijst\n3 eieren': { name: 'Nasi', servings: 4, lines: ['400 g rijst', '3 eieren'] },
  'Nasi (versie 2)\n\n400 g rijst': { name: 'Nasi (versie 2)', lines: ['400 g rijst'] },
  'Ingrediënten\nAantal personen\n4\n1,2 kg\naardappelen': { servings: 4, lines: ['1,2 kg aardappelen'] },
  'Ingrediënten\n2 uien\nDit heb je nodig\nknoflookpers\nAan de slag\nBak.': { lines: ['2 uien'], method: 'Bak.' },
  'Ingrediënten\n2 uien\nDit heb je nodig\nolijfolie': { lines: ['2 uien', 'olijfolie'] },
  'Benodigdheden\nolijfolie\n2 uien': { lines: ['olijfolie', '2 uien'] },
  'Ingrediënten\n2 uien\nHoe maak je erwtensoep?\nKook alles gaar.': { lines: ['2 uien'], method: 'Kook alles gaar.' },
  'Ingrediënten\n2 uien\nHoe lang moet erwtensoep koken?': {
    lines: ['2 uien'],
    method: 'Hoe lang moet erwtensoep koken?',
  },
  'Ingrediënten\n2 uien\nBereiding\n1\nSnijd.\n2\nBak.\nReacties (34)\nHeerlijk!': {
    lines: ['2 uien'],
    method: '1. Snijd.\n2. Bak.',
  },
};

test('menus, tabs, counters, remarks, equipment, questions and comments stay out of the name and the list', () => {
  assert.deepEqual(
    Object.keys(SITE_LAYOUTS).map(outline),
    Object.values(SITE_LAYOUTS).map((parts) => ({ ...PLAIN, ...parts })),
  );
});

test('20,000 characters are read, and one more is refused', () => {
  const text = '2 eggs\nMethod\n'.padEnd(20000, 'Stir well. ');
  assert.deepEqual(outline(text).lines, ['2 eggs']);
  assert.throws(() => recipeOfText(`${text}.`), /at most 20000 characters/);
});
