// Which foods name a variety of which others. Foods are told by their English catalogue names, so that one rule serves
// every language.
//   sorts      the foods that come in varieties
//   by         whether another food can name one of them
//   becomes    the food to link instead of the sort
//   inLists    holds inside a row of foods too, not only for a lone pair
//   bySeveral  a whole row of foods can name it

/** The variety is made of the naming food alone, as courgette noodles are. */
export const NAMING_FOOD = Symbol('the food that names the variety');

const inGroups =
  (...groups) =>
  (food) =>
    groups.includes(food.group);
const named = (pattern) => (food) => pattern.test(food.nameEn);
const anyOf =
  (...tests) =>
  (food) =>
    tests.some((test) => test(food));

const fruit = inGroups('fruit');
const vegetable = inGroups('vegetables');
const nut = inGroups('nuts');
const bean = named(/^(Lentils|Chickpeas|Edamame)$| beans$/);
const pulse = anyOf(bean, named(/^Tofu$/));
const fish = inGroups('fish');
const plant = anyOf(fruit, vegetable, nut, bean);
const isDipped = named(/^(Cucumber|Celery|Raw carrot|Bell pepper)$/);
const milk = named(/^(Oat|Almond|Soya|Plant|Rice|Skimmed|Whole) milk$/);
const poultry = named(/^(Chicken|Turkey)$/);
const animal = named(/^(Beef|Pork|Lamb|Veal|Venison|Roast duck|Rabbit|Wild boar|Salmon)$/);
const grain = named(/^(Porridge oats|Quinoa|Spelt|Buckwheat|Millet|Brown rice)$/);
const root = named(/^(Parsnip|Raw carrot|Beetroot|Celeriac|Courgette|Butternut squash|Baked sweet potato)$/);

export const VARIETY_RULES = [
  { sorts: ['Salsa', 'Pesto', 'Pickle relish', 'Marmalade'], by: plant },
  { sorts: ['Hummus'], by: (food) => plant(food) && !isDipped(food), becomes: 'Flavoured hummus' },
  { sorts: ['Coleslaw', 'Beer', 'Red wine', 'Kefir', 'Fruit juice'], by: fruit },
  { sorts: ['Plain yoghurt', 'Low-fat yoghurt'], by: fruit, becomes: 'Fruit yoghurt' },
  { sorts: ['Whole milk yoghurt'], by: fruit, becomes: 'Whole milk fruit yoghurt' },
  { sorts: ['Greek yoghurt'], by: fruit, becomes: 'Greek yoghurt with fruit' },
  { sorts: ['Soya yoghurt'], by: fruit, becomes: 'Fruit soya yoghurt' },
  { sorts: ['Skyr'], by: fruit, becomes: 'Fruit skyr' },
  { sorts: ['Low-fat quark'], by: fruit, becomes: 'Fruit quark' },
  { sorts: ['Water', 'Sparkling water'], by: named(/^(Cucumber|Lime|Lemon|Fresh mint|Fresh ginger)$/) },
  { sorts: ['Black coffee'], by: anyOf(nut, named(/^(Toffee|Vanilla extract)$/)) },
  { sorts: ['Cappuccino', 'Flat white', 'Latte', 'Mocha', 'Chai latte', 'Hot chocolate'], by: milk },
  { sorts: ['Beer'], by: named(/^(Stout|IPA)$| ale$/), becomes: NAMING_FOOD },
  { sorts: ['Cashews', 'Almonds', 'Salted peanuts', 'Walnuts', 'Pecans'], by: named(/^Honey$/) },
  { sorts: ['Gnocchi', 'Flour tortilla'], by: named(/^(Cooked spinach|Pumpkin|Baked sweet potato)$/) },
  { sorts: ['Plain yoghurt'], by: named(/^Goat meat$/) },
  { sorts: ['Milk chocolate', 'Dark chocolate'], by: named(/^(Orange|Raspberries|Cherries|Toffee)$/) },
  { sorts: ['Protein powder'], by: anyOf(pulse, nut, named(/^(Peas|Cocoa powder|Milk chocolate)$/)), inLists: true },
  {
    sorts: ['Fruit and nut bar', 'Nut cereal bar', 'Oat bar'],
    by: anyOf(nut, grain, named(/^(Green tea|Protein powder)$/)),
    bySeveral: true,
  },

  { sorts: ['Meatballs', 'Kofta'], by: poultry, becomes: 'Chicken meatballs', inLists: true },
  { sorts: ['Mixed meat skewer'], by: poultry, becomes: 'Chicken skewer', inLists: true },
  { sorts: ['Pork sausage', 'Meatballs', 'Kofta', 'Mixed meat skewer'], by: animal, inLists: true },
  { sorts: ['Beef jerky'], by: anyOf(poultry, animal) },
  { sorts: ['Prawns', 'Chicken', 'Beef', 'Salmon', 'Noodles'], by: named(/^(Chilli con carne|Fresh coconut)$/) },
  { sorts: ['Pork sausage'], by: pulse, becomes: 'Vegetarian sausage' },
  { sorts: ['Meatballs', 'Kofta'], by: pulse, becomes: 'Vegetarian meatballs' },
  { sorts: ['Chicken nuggets'], by: anyOf(pulse, vegetable), becomes: 'Vegetarian nuggets' },
  { sorts: ['Beef steak', 'Chicken wings'], by: named(/^(Cauliflower|Celeriac|Tofu|Seitan)$/), becomes: NAMING_FOOD },
  { sorts: ['Scrambled egg'], by: named(/^Tofu$/), becomes: NAMING_FOOD },
  { sorts: ['Bread roll'], by: named(/seaweed/i), becomes: 'Vegetable maki' },
  { sorts: ['White fish', 'Mixed meat skewer', 'Steak tartare'], by: fish, becomes: NAMING_FOOD },
  { sorts: ['Cake', 'Beef patty'], by: fish, becomes: 'Fishcake' },
  { sorts: ['Liver pâté', 'Country pâté', 'Chocolate mousse'], by: fish, becomes: 'Fish rillettes', inLists: true },
  { sorts: ['Liver pâté', 'Country pâté'], by: plant, becomes: 'Vegetarian pâté' },

  { sorts: ['Noodles', 'Spaghetti'], by: root, becomes: NAMING_FOOD, inLists: true },
  { sorts: ['Noodles', 'Spaghetti', 'Pasta'], by: bean, becomes: 'Lentil pasta' },
  { sorts: ['Noodles', 'Spaghetti', 'Pasta', 'Pancakes', 'Waffle'], by: grain },
  { sorts: ['Toast'], by: named(/^Baked sweet potato$/), becomes: NAMING_FOOD },
  { sorts: ['White rice'], by: named(/^(Lemon|Lime|Garlic)$/) },
  { sorts: ['Thick-cut fries', 'French fries'], by: anyOf(root, named(/^(Halloumi|Polenta)$/)), becomes: NAMING_FOOD },
  { sorts: ['Potato crisps'], by: vegetable, becomes: 'Vegetable crisps' },
  { sorts: ['Mashed potatoes'], by: anyOf(root, named(/^(Cauliflower|Pumpkin)$/)), becomes: 'Vegetable purée' },
  { sorts: ['Mashed potatoes'], by: fruit, becomes: 'Fruit purée' },

  { sorts: ['Butter'], by: nut, becomes: 'Almond butter', inLists: true },
  { sorts: ['Semi-skimmed milk'], by: nut, becomes: 'Plant milk' },
  { sorts: ['Single cream'], by: anyOf(nut, grain), becomes: 'Soya cream' },
];
