import { hasTrait } from '../foods/facts.js';

// The kinds of food that days are found by. They follow what a food is and not what it is called, so coffee cake is
// no coffee, and alcohol-free beer no alcohol.

const inGroup =
  (group, ...otherSorts) =>
  (food) =>
    food.group === group && !otherSorts.includes(food.sort);

const ofSort =
  (...sorts) =>
  (food) =>
    sorts.includes(food.sort);

const isAlcohol = (food) => food.category === 'alcohol';

// Drinks of another sort that are coffee or tea all the same: Irish coffee, instant granules, iced tea.
const isCoffee = (food) =>
  food.sort === 'coffee'
    ? !/chicory(?! coffee)/i.test(food.nameEn)
    : ofSort('cocktail', 'drinkPowder')(food) && /coffee|cappuccino/i.test(food.nameEn);

const isTea = (food) => food.sort === 'tea' || (food.sort === 'softDrink' && /\btea\b/i.test(food.nameEn));

// The catalogue's cocktails list no ingredients, so their names say which are mostly beer or wine.
const drinkOf = (sort, cocktails) => (food) =>
  isAlcohol(food) && (food.sort === sort || (food.sort === 'cocktail' && cocktails.test(food.nameEn)));

const isBeer = (food) => drinkOf('beer', /michelada/i)(food) && !/cider/i.test(food.nameEn);

const isWine = drinkOf('wine', /wine|sangria|kalimotxo|spritz|mimosa|\bkir\b/i);

// The catalogue has one trait for meat and fish, so the name decides for a dish that lists no ingredients.
const SEAFOOD = /\b(fish|seafood|salmon|tuna|eel|crab|prawn)\b/i;
const isUnlistedDish = (food) => food.group === 'dishes' && !food.ingredients && hasTrait(food, 'meat');

const isFish = (food) =>
  inGroup('fish', 'meat', 'meatSubstitute')(food) || (isUnlistedDish(food) && SEAFOOD.test(food.nameEn));

const isMeat = (food) =>
  inGroup('meat', 'meatSubstitute')(food) || (isUnlistedDish(food) && !SEAFOOD.test(food.nameEn));

const kind = (inDishes) => (has, names) => ({ has, inDishes, names: names.split(', ') });
const asServed = kind(false);
const alsoInDishes = kind(true);

/** `names` are folded, in the four languages. A kind that counts `inDishes` is also found as an ingredient. */
export const FOOD_KINDS = {
  alcohol: asServed(
    isAlcohol,
    'alcohol, alcoholic drinks, alcoholic, booze, alcoholische dranken, bebidas alcoholicas, bebida alcoholica, alcool, boisson alcoolisee, boissons alcoolisees',
  ),
  coffee: asServed(isCoffee, 'coffees, koffie, cafes, cafecitos'),
  sweets: asServed(
    inGroup('sweets', 'sugar', 'sweetSpread', 'supplement', 'babyFood', 'drinkPowder'),
    'sweets, sweets and cakes, zoetigheid, snoep, snoep en gebak, dulces, dulces y pasteles, sucreries, sucreries et gateaux',
  ),
  fish: alsoInDishes(
    isFish,
    'fish, seafood, fish and seafood, vis, zeevruchten, vis en zeevruchten, pescados, mariscos, pescados y mariscos, poissons, fruits de mer, poissons et fruits de mer',
  ),
  meat: alsoInDishes(isMeat, 'meats, vlees, carnes, viandes'),
  fruit: alsoInDishes(inGroup('fruit', 'aromatic', 'pickle'), 'fruits, frutas'),
  vegetables: alsoInDishes(
    inGroup('vegetables', 'herb', 'aromatic', 'condiment', 'supplement'),
    'vegetables, veg, veggies, groenten, groentes, verduras, vegetales, hortalizas, legumes',
  ),
  tea: asServed(isTea, 'teas, thee, te, the'),
  softDrinks: asServed(ofSort('softDrink'), 'soft drinks, sodas, frisdrank, frisdranken, refrescos, gaseosas'),
  cheese: alsoInDishes(ofSort('cheese', 'softCheese'), 'cheeses, kaas, quesos, fromages'),
  bread: alsoInDishes(ofSort('bread', 'roll', 'flatbread', 'sandwich'), 'breads, brood, pan'),
  pasta: alsoInDishes(ofSort('pasta', 'pastaDish'), 'pastas'),
  nuts: alsoInDishes(
    inGroup('nuts'),
    'nuts, nuts and seeds, noten, noten en zaden, frutos secos, frutos secos y semillas, fruits a coque, fruits a coque et graines',
  ),
  beer: asServed(isBeer, 'beers, bier, cervezas, birras, chelas, bieres'),
  wine: asServed(isWine, 'wines, wijn, vinos, vins'),
};

const kindWith = (fits) => Object.keys(FOOD_KINDS).find((id) => FOOD_KINDS[id].names.some(fits)) ?? null;

export const kindCalled = (folded) => kindWith((name) => name === folded || name === `${folded}s`);

const SHORTEST_START = 3;

/** The shortest name decides, so "frui" is on its way to "fruits", and not to "fruits de mer". */
export const kindStarting = (folded) => {
  if (folded.length < SHORTEST_START) return null;
  const [shortest] = Object.values(FOOD_KINDS)
    .flatMap(({ names }) => names.filter((name) => name.startsWith(folded)))
    .sort((one, other) => one.length - other.length);
  return kindWith((name) => name === shortest);
};
