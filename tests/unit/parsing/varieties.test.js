import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { candidateFoods } from '../../../model/parsing/linking.js';
import { assertBetween, assertFoods, foods, onlyPhrase, phrasesOf } from './meals.js';

const VARIETIES = [
  ['peach salsa', 'en', /^Salsa/],
  ['cherry yoghurt', 'en', /^Fruit yoghurt/],
  ['mango greek yoghurt', 'en', /^Greek yoghurt with fruit/],
  ['perzik yoghurt', 'nl', /^Fruit yoghurt/],
  ['yogur de piña', 'es', /^Fruit yoghurt/],
  ['lamb meatballs', 'en', /^Meatballs/],
  ['carrot noodles', 'en', /carrot|Vegetable noodles/i],
  ['pistachio butter', 'en', /Almond butter/],
  ['sardine pate', 'en', /Fish rillettes/],
  ['haddock cakes', 'en', /Fishcake/],
  ['walnut quinoa date bar', 'en', /bar$/],
  ['bietenhummus', 'nl', /hummus/i],
  ['pastinaak friet', 'nl', /parsnip/i],
  ['fideos de calabacín', 'es', /Courgette|Vegetable noodles/i],
  ['tortitas de avena', 'es', /pancakes/i],
  ["pesto d'épinards", 'fr', /Pesto/],
  ['mousse de saumon', 'fr', /^Fish (rillettes|terrine)/],
];

for (const [text, lang, name] of VARIETIES) {
  test(`"${text}" is one food`, () => assertFoods(text, lang, [name]));
}

test('a variety keeps its words and its amount', () => {
  const { label, grams } = onlyPhrase('40 g peach salsa');
  assert.deepEqual({ label, grams }, { label: 'peach salsa', grams: 40 });
});

test('a separator, an amount, a plural or a longer row keeps the foods apart', () => {
  assertFoods('peach, salsa', 'en', [/Peach/, /Salsa/]);
  assertFoods('peach 2 tbsp salsa', 'en', [/Peach/, /Salsa/]);
  assertFoods('olives hummus', 'en', [/Olives/, /^Hummus/]);
  assertFoods('tomato avocado hummus', 'en', [/Tomato/, /Avocado/, /^Hummus/]);
  assertFoods('fideos con calabacín', 'es', [/Noodles/, /Courgette/]);
});

test('foods that are eaten together name no variety', () => {
  assertFoods('bacon sausage', 'en', [/Bacon/, /sausage/]);
  assertFoods('celery hummus', 'en', [/Celery/, /^Hummus/]);
  assertFoods('falafel hummus', 'en', [/Falafel/, /^Hummus/]);
  assertFoods('tofu spaghetti', 'en', [/Tofu/, /Spaghetti/]);
});

test('a list is not read as a name that its words happen to spell', () => {
  assertFoods('kip rijst broccoli', 'nl', [/^Chicken$/, /rice/, /Broccoli/]);
  assertFoods('eggs rice peas', 'en', [/egg$/, /^White rice/, /Peas/]);
});

test('a sort before its name is one food', () => {
  assertFoods('juice orange', 'en', [/Orange juice/]);
  assertFoods('bread rye', 'en', [/Rye bread/]);
});

test('chips with a dip are tortilla chips', () => {
  assertFoods('chips and guacamole', 'en', [/Tortilla chips/], { foods: bundledFoods('US') });
  assertFoods('chips with ketchup', 'en', [/fries/, /Ketchup/]);
});

test('milk before a coffee is a splash', () => {
  assert.equal(phrasesOf('oat milk coffee')[0].unit, 'splash');
  assert.equal(phrasesOf('cornflakes milk coffee')[1].unit, 'topping');
});

test('the liquid of tinned fruit is no food of its own', () => {
  assertFoods('peaches in syrup', 'en', [/peach/i]);
  assertFoods('peaches with syrup', 'en', [/^Peach/, /Syrup/]);
});

test('a sentence can point back at a dish, or say which one it was', () => {
  assertFoods('I had a chicken taco, and then some salsa for my taco.', 'en', [/Chicken taco/, /Salsa/]);
  assertFoods('For lunch I had a pizza, the Margherita.', 'en', [/pizza/i]);
  assertFoods('I had a glass of wine and later some merlot.', 'en', [/wine/, /wine/]);
});

test('a sentence that restates a food by its class or its contents holds it once', () => {
  assertFoods('For lunch I had a Lipton Ice Tea bottle of iced tea.', 'en', [/Iced tea/]);
  assertFoods('For dessert I had a 60 g cupcake that had a pink icing.', 'en', [/Cupcake/]);
});

test('thick and thin slices weigh more and less than a slice', () => {
  const slices = [
    ['en', 'a slice of bread', 'a thick slice of bread', 'a thin slice of bread'],
    ['nl', 'plak kaas', 'dikke plak kaas', 'dunne plak kaas'],
    ['es', 'una rebanada de pan', 'una rebanada gruesa de pan', 'una rebanada fina de pan'],
    ['fr', 'une tranche de jambon', 'une tranche épaisse de jambon', 'une fine tranche de jambon'],
  ];
  for (const [lang, ...texts] of slices) {
    const [usual, thick, thin] = texts.map((text) => onlyPhrase(text, lang).grams);
    assert.ok(thin < usual && usual < thick, `${lang}: ${thin}, ${usual}, ${thick}`);
  }
});

test('bags of crisps, subs and pizza crusts have their own sizes', () => {
  const gramsOf = (text) => onlyPhrase(text).grams;
  assertBetween(gramsOf('a small bag of crisps'), 25, 30);
  assertBetween(gramsOf('a large bag of crisps'), 80, 150);
  assert.equal(gramsOf('a footlong ham sub'), 2 * gramsOf('a ham sub'));
  assert.ok(gramsOf('a slice of thin crust pizza') < gramsOf('a slice of deep pan pizza'));
});

test('the foods offered for a word are first those of its own kind', () => {
  const offered = candidateFoods('milk', { foods, lang: 'en', limit: 5 });
  assert.deepEqual(new Set(offered.map(({ group }) => group)), new Set([offered[0].group]));
});
