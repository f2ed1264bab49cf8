// Items that were read apart but are one thing eaten.
import { isOfSort, relationOf, sortFacts } from '../../foods/facts.js';
import { joinerOf } from '../decode/items.js';
import { hasQuantity, isBareArticle } from '../lattice/amounts.js';
import { isDescribedBy } from '../lattice/spanFeatures.js';
import { varietiesOf } from '../lattice/varieties.js';
import { weigh } from './grams.js';

const PRESSED_SHARE = 0.6;

const isPressedFrom = ({ span }, source, { foods: { catalogue } }) =>
  isOfSort(span.food, 'pressed', catalogue) &&
  hasQuantity(source?.amount) &&
  source.step.previous.state.last?.span === span &&
  ['of', 'from', 'madeOf'].includes(joinerOf(source)) &&
  relationOf(span.food, source.span.food, catalogue) === 'held';

/** "The juice of 2 oranges" is one drink, as much as the fruit gives. */
const pressed = (drink, source, context) => {
  const { span, amount } = drink;
  const isOfIt = isDescribedBy(span.food, context.tokens[source.span.to - 1], context);
  const variety = varietiesOf(span.food, source.span.food, context.foods).find(
    ({ how }) => !isOfIt || how.endsWith('+name'),
  );
  const quantity = Math.round(PRESSED_SHARE * weigh(source.span, source.amount, context).grams);
  const listOf = (name) => [...drink[name].filter((one) => one !== source), ...source[name]];
  return {
    ...drink,
    ...{ contents: listOf('contents'), repeats: listOf('repeats'), denied: listOf('denied') },
    span: { ...span, to: source.span.to, food: variety?.food ?? span.food },
    amount: hasQuantity(amount) && !isBareArticle(amount) ? amount : { count: null, measure: { quantity, unit: 'ml' } },
  };
};

/** Whether the item was typed as no more than a word for the food's sort. */
const isSortWord = ({ span: { core } }, food, { foods }) =>
  core?.used.length === 1 && sortFacts(food, foods.catalogue).words.includes(core.used[0].text.replace(/s$/, ''));

/** The item with the next one in it; null where they are two. */
const withNext = (item, next, context) => {
  if (isPressedFrom(item, next, context)) return pressed(item, next, context);
  const { food } = item.span;
  if (!next?.span.food || !isSortWord(item, food, context)) return null;
  // In "2 biscuits custard creams" the first word is the unit.
  if (
    joinerOf(next) === 'none' &&
    item.amount &&
    !next.amount &&
    item.contents.length === 0 &&
    food.sort === next.span.food.sort
  )
    return { ...next, amount: item.amount };
  // "A sandwich with ham, on rye bread"
  const isOnBread = next.span.food.group === 'bread' && joinerOf(next) === 'on' && food.sort === 'sandwich';
  const hasOwnFilling = next.contents.some(
    (one) => one.span.from < next.span.from && ['and', 'stop', 'comma', 'plus'].includes(joinerOf(one)),
  );
  return isOnBread && !hasOwnFilling ? { ...item, contents: [...item.contents, next, ...next.contents] } : null;
};

export const joinedItems = (items, context) => {
  const joined = [];
  for (let place = 0; place < items.length; place++) {
    const item = items[place];
    // A list of several fruits is weighed as any dish's contents are.
    const counted = item.contents.concat(item.repeats).filter(({ amount }) => amount);
    const isPressed = counted.length === 1 && isPressedFrom(item, counted[0], context);
    const both = withNext(item, items[place + 1], context);
    joined.push(both ?? (isPressed ? pressed(item, counted[0], context) : item));
    if (both) place += 1;
  }
  return joined;
};
