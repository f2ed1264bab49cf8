// Entries made from the catalogue: its names with slips, lists with amounts, dishes with their ingredients, diet twins.
import { bundledFoods } from '../../model/foods/bundled.js';
import { DIETS, hasTrait, isOfSort } from '../../model/foods/facts.js';
import { BANDS } from '../../model/foods/match/scores.js';
import { LANGUAGES, namesIn } from '../../model/foods/names.js';
import { isLiquid } from '../../model/foods/portions.js';
import { LANGUAGE_FILES } from '../../model/parsing/languages/index.js';
import { chanceFrom } from '../sample/chance.js';

const SEED = 'generated entries';
const LEAST_POPULARITY = 40;

const MODIFYING_SORTS = ['fruit', 'berry', 'vegetable', 'fish', 'nut', 'cheese'];

const first = (list) => list.split(',')[0].trim();
const itemsOf = (list) => list.split(',').map((item) => item.trim());

const dietTwinsOf = ({ twins }) => Object.entries(twins).filter(([kind]) => DIETS.includes(kind));

const SLIPS = [
  (word, at) => word.slice(0, at) + word.slice(at + 1),
  (word, at) => word.slice(0, at) + word[at] + word.slice(at),
  (word, at) => word.slice(0, at - 1) + word[at] + word[at - 1] + word.slice(at + 1),
  (word) => word.replace(/(?!^)[aeiou]/, (vowel) => ({ a: 'e', e: 'a', i: 'y', o: 'u', u: 'o' })[vowel]),
  (word) => word.slice(0, -2),
];

/** The foods that are named by a sort and another food: `{ food, head, sort }`. */
const varietiesBySort = () => {
  const { catalogue } = bundledFoods();
  const all = catalogue.all();
  const byName = new Map(all.flatMap((food) => namesIn(food, 'en').map((name) => [name.toLowerCase(), food])));
  return [...byName].flatMap(([name, food]) => {
    const [, word, rest] = name.match(/^(\w+) (.+)$/) ?? [];
    const sort = MODIFYING_SORTS.find((one) => catalogue.sorts[one].words.includes(word));
    const head = byName.get(rest);
    return sort && head && head !== food && isOfSort(head, 'made', catalogue) ? { food, head, sort } : [];
  });
};

const writerFor = (lang, chance, varieties) => {
  const words = LANGUAGE_FILES[lang];
  const all = bundledFoods().catalogue.all();
  const common = all.filter(({ popularity }) => popularity >= LEAST_POPULARITY);
  const of = words.headFirst ? ` ${first(words.of)}` : '';
  const nameOf = (food) =>
    chance
      .pick(namesIn(food, lang).slice(0, 3))
      .toLowerCase()
      .replace(/[[\]{}=]/g, '');
  const marked = (food, role = '', name = nameOf(food)) => `[${role}${name}=${food.nameEn}]`;
  const withSlip = (name) =>
    name.replace(/\p{L}{6,}/u, (word) => chance.pick(SLIPS)(word, chance.between(2, word.length - 2)));
  const gramsOf = (food) => Math.max(20, Math.round(food.portions[0].grams / 10) * 10);
  const unitOf = (food) => (isLiquid(food) ? 'ml' : 'g');
  const measured = (food) => {
    const { unit } = chance.pick(food.portions);
    return words.units[unit] && unit !== 'whole'
      ? `${chance.pick([1, 2, 3])} ${first(words.units[unit])}`
      : `${gramsOf(food)} ${unitOf(food)}`;
  };
  const AMOUNTS = [
    (food) => marked(food),
    (food) => marked(food),
    (food) => `{${chance.pick(['1', '2', '3', '½', '2x'])}} ${marked(food)}`,
    (food) => `{${measured(food)}}${of} ${marked(food)}`,
    (food) => `${marked(food)} {<${chance.pick([measured(food), `${gramsOf(food)}${unitOf(food)}`, 'x2'])}}`,
    (food) => `${marked(food)} ({<${gramsOf(food)} ${unitOf(food)}})`,
  ];
  const RARER_AMOUNTS = [
    (food) => `${marked(food)} {<${gramsOf(food)}=g}`,
    (food) => `{${gramsOf(food)}=g}${of} ${marked(food)}`,
    (food) => `${marked(food)} {<${gramsOf(food)}${unitOf(food)} x ${chance.pick([2, 3, 4])}}`,
    (food) => `{${gramsOf(food)} + ${chance.pick([20, 30, 50])} g}${of} ${marked(food)}`,
    (food) => `${marked(food)}, {<${gramsOf(food)} ${unitOf(food)}}`,
    (food) => `${marked(food)} {<${measured(food)}} ${marked(chance.pick(common))}`,
    (food) => `${marked(food)} {<${gramsOf(food)}g} ${first(words.descriptors)}`,
    (food) => `${marked(food)} {!${chance.pick(['250 kcal', '180 cal', '1200 kJ'])}}`,
    (food) =>
      `${marked(food)} {!210 kcal} {!${chance.pick([5, 12, 20])}g ${first(chance.pick(Object.values(words.nutrients).slice(-6)))}}`,
  ];
  const listOf = (parts) => `${parts.slice(0, -1).join(', ')} ${first(words.and)} ${parts.at(-1)}`;
  const some = (most, make) => Array.from({ length: chance.between(2, most) }, make);
  const counted = () => chance.pick(AMOUNTS)(chance.pick(common));
  const dishes = all.filter((food) => hasTrait(food, 'parts') && food.ingredients?.length > 2);
  const twinned = common.filter((food) => dietTwinsOf(food).length > 0 && namesIn(food, lang)[0].split(' ').length < 3);
  const staples = all.filter((food) => food.popularity >= 80 && !hasTrait(food, 'flavour') && food.group !== 'dishes');
  const breads = common.filter(({ sort }) => sort === 'bread');
  const fillings = common.filter(({ sort }) => ['cheese', 'coldCut', 'sweetSpread'].includes(sort));
  // "Fruit yoghurt" is the variety of yoghurt with any fruit: "cherry yoghurt".
  const variety = () => {
    const { food, head, sort } = chance.pick(varieties);
    const modifier = chance.pick(common.filter((one) => one.sort === sort && !namesIn(one, lang)[0].includes(' ')));
    const names = [modifier, head].map((one) => namesIn(one, lang)[0].toLowerCase());
    const typed = words.headFirst
      ? names.reverse().join(`${of} `)
      : names.join(' ').replace(/s /, lang === 'en' ? ' ' : 's ');
    const [named] = bundledFoods().search(typed, { lang });
    return marked(named?.score >= BANDS.reordered.floor ? named.food : food, '', typed);
  };

  return [
    [200, () => marked(chance.pick(all))],
    [150, (food = chance.pick(common)) => marked(food, '', withSlip(nameOf(food)))],
    [200, () => some(5, counted).join(chance.pick([', ', ', ', '\\n', ' / ', '; ']))],
    [
      50,
      () => some(4, () => `${chance.pick(['', '', '{2} ', '{3} ', '{1} '])}${marked(chance.pick(staples))}`).join(' '),
    ],
    [120, variety],
    [
      25,
      (dish = chance.pick(all.filter(({ twins }) => twins.flavour))) => {
        const host = chance.pick(staples.filter(({ group }) => ['eggs', 'fish', 'vegetables'].includes(group)));
        const word = namesIn(dish, lang).find((name) => !name.includes(' ')) ?? nameOf(dish);
        return `{2} ${marked(host)} ${first(words.with)} ${marked(bundledFoods().byId(dish.twins.flavour), '+', word)}`;
      },
    ],
    [15, () => some(3, () => RARER_AMOUNTS[0](chance.pick(staples))).join(' ')],
    [60, () => listOf(some(4, counted))],
    [120, () => chance.pick(RARER_AMOUNTS)(chance.pick(common))],
    [
      30,
      (dish = chance.pick(dishes)) => {
        const parts = dish.ingredients.slice(0, 4).map(({ foodId }) => marked(bundledFoods().byId(foodId), '+'));
        return `${marked(dish)} ${chance.pick([`(${parts.join(', ')})`, `${first(words.with)} ${listOf(parts)}`])}`;
      },
    ],
    [
      60,
      (food = chance.pick(twinned)) => {
        const [diet, id] = chance.pick(dietTwinsOf(food));
        const both = [chance.pick(itemsOf(words.diets[diet])), nameOf(food)];
        return marked(bundledFoods().byId(id), '', (words.headFirst ? both.reverse() : both).join(' '));
      },
    ],
    [
      10,
      (filled = () => `${first(words.with)} ${marked(chance.pick(fillings), '+')}`) =>
        `{2} ${marked(chance.pick(breads))} ${filled()} ${first(words.and)} {1} ${filled()}`,
    ],
  ];
};

/** Marked lines, the same on every run. */
export const generatedLines = () => {
  const chance = chanceFrom(SEED);
  const varieties = varietiesBySort();
  return LANGUAGES.flatMap((lang) =>
    writerFor(lang, chance, varieties).flatMap(([count, write]) =>
      Array.from({ length: count }, () => `${lang}|${write()}`),
    ),
  );
};
