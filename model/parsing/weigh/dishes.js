// Items to rows: {item, food, quantity, unit, grams, amountAssumed, covers}. A row `covers` its own item and those that
// it holds already. A dish that is split has rows as its `parts`. A food that is added to another has the `times`
// that it is: once for each slice or cup.
import { hasTrait, isOfSort, relationOf } from '../../foods/facts.js';
import { BRAND } from '../../foods/match/index/layout.js';
import { isLiquid, sizeFactor } from '../../foods/portions.js';
import { joinerOf } from '../decode/items.js';
import { hasQuantity, isBareArticle } from '../lattice/amounts.js';
import { isDescribedBy } from '../lattice/spanFeatures.js';
import { preparedAs } from '../lattice/varieties.js';
import { additionOf, pouredOn, timesFor } from './additions.js';
import { assume, impliedRow, portionOf, sizeInWords, weigh } from './grams.js';
import { joinedItems } from './joined.js';
import { afterOmissions } from './omissions.js';

/** Listed contents make the whole dish when they come to this share of its usual weight. */
const WHOLE_SHARE = 0.6;

/** Any food of these groups can stand in for a base of that group. */
const SHARED_BASES = ['bread', 'vegetables'];

const isWeighed = ({ amount }) => hasQuantity(amount) && !isBareArticle(amount);

const rowOf = (item, context, assumed = () => null) => {
  const { span, amount } = item;
  const stated = hasQuantity(amount) ? weigh(span, amount, context) : null;
  // "With a tomato sauce" states no more than "with tomato sauce".
  const isStated = stated !== null && !(isBareArticle(amount) && stated.unit === 'serving');
  const portion = isStated ? stated : (assumed() ?? stated ?? assume(span, context));
  return {
    item,
    food: span.food ?? null,
    ...portion,
    amountAssumed: !isStated && portion.quantity !== null,
    covers: [item],
  };
};

/** The spinach of a salad is raw and the turkey on bread is sliced, unless the text says how they were cooked. */
const asServedIn = (host, item, { foods, tokens }) => {
  const { food, from, to, isPersonal } = item.span;
  if (!food || isPersonal || tokens.slice(from, to).some(({ is }) => is.cooked)) return item;
  const isRaw = food.group === 'vegetables' && isOfSort(host, 'uncooked', foods.catalogue);
  const isSliced = item.amount?.unit === 'slice' || (host?.group === 'bread' && !item.amount?.measure);
  const [tinned] = item.amount?.unit === 'can' && food.group === 'fruit' ? preparedAs(food, 'tinned', foods) : [];
  const id = tinned?.food.id || (isRaw && food.rawId) || (isSliced && food.twins?.sliced);
  return id ? { ...item, span: { ...item.span, food: foods.byId(id) } } : item;
};

const contentRows = (items, host, context) =>
  items
    .map((item) => asServedIn(host.food, item, context))
    .map((item) => rowOf(item, context, () => additionOf(item.span.food, host, context.foods.catalogue)))
    .map((row) => ({ ...row, times: host.food ? timesFor(host) : 1 }));

/** The foods in the dish's own name: the turkey of "turkey sandwich". */
const namedContents = ({ span }, { cores }) => {
  const inside = cores.filter(
    ({ from, to, food, isWhole, rank, match }) =>
      from >= span.from &&
      to <= span.to &&
      isWhole &&
      rank === 0 &&
      match.entry.lang !== BRAND &&
      food.group !== 'dishes' &&
      food.sort !== span.food.sort &&
      food.sort !== 'salad',
  );
  const isInLonger = (core) => inside.some((other) => other !== core && other.from <= core.from && core.to <= other.to);
  return inside.filter((core) => !isInLonger(core)).map((core) => ({ span: { ...core, modifiers: [] }, amount: null }));
};

/** The dish's parts, if what was listed could make the whole of it; else null. */
const partsOf = (dish, context) => {
  const { item, food } = dish;
  const { catalogue } = context.foods;
  const listed = [
    ...item.contents,
    ...item.repeats.filter(({ span }) => span.food.sort !== food.sort && !span.core?.pointsBack),
  ];
  const isFilling = (row) => !isOfSort(row.food, 'trimming', catalogue);
  const rows = contentRows(listed, dish, context);
  // The catalogue has no "gammon sandwich", so its name lists a filling too.
  const namesFilling =
    food.base &&
    item.span.modifiers.some(
      ({ modifier, how }) =>
        how === 'same' &&
        modifier.food &&
        !modifier.isBrand &&
        isFilling(modifier) &&
        !relationOf(food, modifier.food, catalogue),
    );
  if (
    !hasTrait(food, 'parts') ||
    item.amount?.measure ||
    item.amount?.nutrients ||
    !(namesFilling || rows.some(isFilling))
  )
    return null;
  const inName = contentRows(namedContents(item, context), dish, context);
  // A tomato salad with tuna keeps its helping of tomato and its dressing.
  const isOwnSalad =
    food.sort === 'salad' &&
    inName.some(({ item: { span } }) => isDescribedBy(food, context.tokens[span.from], context));
  const isExtra = (one) => !isWeighed(one) && one.span.food.group !== 'vegetables';
  if (isOwnSalad && !namesFilling && listed.every(isExtra)) return null;
  const named = inName.filter(
    (row) =>
      !rows.some(
        (other) =>
          other.food.id === row.food.id || (other.food.sort === row.food.sort && row.food.group !== 'vegetables'),
      ),
  );
  const base = food.base && context.foods.byId(food.base.foodId);
  const isBase = (row) =>
    base && (SHARED_BASES.includes(base.group) ? row.food.group === base.group : row.food.sort === base.sort);
  const baseGrams = base && food.base.grams * timesFor(dish);
  const denied = item.denied.map(({ span }) => span).filter((span) => span.food);
  const bases = base && ![...rows, ...named, ...denied].some(isBase) ? [impliedRow(base, baseGrams)] : [];
  // Bread that is named with no amount is as much as the dish cannot lack.
  const asBase = (row) =>
    isBase(row) && base.group !== 'vegetables' && row.amountAssumed
      ? { ...row, ...portionOf(row.food, baseGrams, 'g') }
      : row;
  const grams = [...bases, ...rows].reduce((sum, row) => sum + row.grams, 0);
  const couldBeWhole =
    grams >= WHOLE_SHARE * dish.grams || namesFilling || rows.filter(isFilling).length + named.length > 1;
  const countsBase = rows.some((row) => isBase(row) && !row.amountAssumed);
  return couldBeWhole && (countsBase || bases.length + named.length + rows.length > 1)
    ? [...bases, ...named, ...rows].map(asBase)
    : null;
};

const isDish = (food) => food?.group === 'dishes' || Boolean(food?.ingredients) || hasTrait(food, 'parts');

/** A dish holds what it is always made with. When it was weighed, it holds all but a side dish. */
const holds = (dish, content, { foods: { catalogue }, tokens }) => {
  if (!isDish(dish.food) || content.amount?.nutrients) return false;
  // Kcal that close a dish's list are of all that is on it.
  if (dish.item.amount?.nutrients && tokens.slice(content.span.to).some(({ is }) => is.nutrient)) return true;
  if (isWeighed(content)) return false;
  const relation = relationOf(dish.food, content.span.food, catalogue);
  const isInside =
    relation || !isOfSort(content.span.food, 'side', catalogue) || joinerOf(dish.item.contents[0]) === 'madeOf';
  if (dish.item.amount?.measure && !isLiquid(dish.food) && isInside) return true;
  return (
    relation === 'held' ||
    relation === 'same' ||
    (relation === 'ingredient' && !isOfSort(content.span.food, 'trimming', catalogue))
  );
};

/** A meal deal's name brings its fries and drink, unless the text names others or leaves them out. */
const dealPartsOf = (deal, context) => {
  const { item, food } = deal;
  if (!food.sides?.length || item.amount?.nutrients) return null;
  const count = item.amount?.unit || item.amount?.measure ? 1 : (item.amount?.count ?? 1);
  // Six churros are still one helping.
  const times = Math.min(count, Math.max(1, Math.floor(deal.grams / food.portions[0].grams)));
  const named = [...item.contents, ...item.denied].map(({ span }) => span.food).filter(Boolean);
  // A large meal has the same burger.
  const size = food.sides.length > 1 ? (item.amount?.size ?? sizeInWords(item.span, context)) : null;
  const dish = { ...deal, ...(size && portionOf(food, count, food.portions[0].unit)) };
  const sides = food.sides
    .map(({ foodId, grams }) =>
      impliedRow(context.foods.byId(foodId), grams * (size ? count * sizeFactor(size) : times)),
    )
    .filter((side) => !named.some((one) => one.sort === side.food.sort || (isLiquid(one) && isLiquid(side.food))));
  const listed = item.contents.map((content) => rowOf(content, context));
  const main =
    listed[0]?.food.sort === food.sort && joinerOf(item.contents[0]) !== 'with'
      ? []
      : (afterOmissions(dish, context.foods).parts ?? [{ ...dish, item: undefined, covers: [] }]);
  return sides.length + listed.length > 0 ? [...main, ...sides, ...listed] : null;
};

const rowsOfItem = (item, meal, context) => {
  const poured = pouredOn(item.span.food, meal, context.foods.catalogue);
  const dish = { ...rowOf(item, context, () => poured), ...(poured && { times: 1 }) };
  const parts = dish.food && (dealPartsOf(dish, context) ?? partsOf(dish, context));
  if (parts) return [{ ...dish, parts }];
  const held = item.contents.filter((content) => holds(dish, content, context));
  const added = contentRows(
    item.contents.filter((content) => !held.includes(content)),
    dish,
    context,
  );
  const whole = { ...dish, covers: [item, ...held, ...item.repeats], ...afterOmissions(dish, context.foods) };
  const isBefore = (row) => row.item.span.from < item.span.from;
  return [...added.filter(isBefore), whole, ...added.filter((row) => !isBefore(row))];
};

export const rowsOf = (items, context) => {
  const meal = items
    .map(({ span }) => span.food)
    .filter(
      (food) => isOfSort(food, 'hot', context.foods.catalogue) || isOfSort(food, 'soaked', context.foods.catalogue),
    );
  return joinedItems(items, context).flatMap((item) => rowsOfItem(asServedIn(null, item, context), meal, context));
};
