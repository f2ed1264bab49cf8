// Features of a span among its neighbours. Each has a weight for every role that the span may take.
import { hasTrait, relationOf } from '../../foods/facts.js';
import { isLiquid, listsUnit } from '../../foods/portions.js';
import { ADDITION_UNITS } from '../../foods/units.js';
import { classAfter, shapeOf } from '../lattice/spanFeatures.js';
import { plausibilityOf, weigh } from '../weigh/grams.js';
import { isPlural } from '../weigh/plurals.js';
import { foodOf, ownerOf, standsApart } from './steps.js';

const sortOf = (food) => (food ? (food.sort ?? 'dish') : 'unknown');

/** How well an amount suits a food. */
const fitFeatures = (prefix, amount, span, context) => {
  const shape = shapeOf(amount);
  const { food } = span;
  if (!food || shape === 'article') return [`${prefix}:${shape}:${Boolean(food)}`];
  const keys = [`${prefix}:${shape}:${plausibilityOf(food, weigh(span, amount, context).grams)}`];
  if (amount.unit)
    keys.push(`${prefix}Listed:${listsUnit(food, amount.unit)}`, `${prefix}Unit:${amount.unit}:${food.group}`);
  if (amount.measure) keys.push(`${prefix}Measure:${amount.measure.unit}:${isLiquid(food)}`);
  if (shape === 'count')
    keys.push(`${prefix}Plural:${amount.count > 1}:${isPlural(span, context)}:${span.modifiers.length > 0}`);
  return keys;
};

const pairFeatures = (state, span, joiner, context) => {
  const [food, host, last] = [span.like ?? span.food, foodOf(state.host), foodOf(state.last)];
  const relation = relationOf(host, food, context.foods.catalogue);
  const amount = shapeOf(state.waiting);
  const keys = [
    `related:${relation}:${joiner}`,
    `related:${relation}:${amount}:${shapeOf(state.host.amount)}`,
    `related:${relation}:${state.article}:${context.isProse}`,
  ];
  if (state.article) keys.push(`article:${state.article}:${joiner}`);
  if (joiner === 'apart') return keys;
  keys.push(
    `host:${sortOf(host)}:${sortOf(food)}`,
    `host:${sortOf(host)}:${joiner}`,
    `relatedIn:${relation}:${food?.group}:${joiner}:${Boolean(state.host.amount?.measure)}`,
    `hostGroups:${host?.group}:${food?.group}:${joiner}`,
    `hostOfParts:${hasTrait(host, 'parts')}:${joiner}:${state.last.role}`,
    `amounts:${shapeOf(state.host.amount)}:${amount}:${joiner}`,
  );
  if (joiner === 'none' || joiner === 'of')
    keys.push(
      `beside:${sortOf(last)}:${sortOf(food)}`,
      `besideGlued:${context.tokens[span.from].glue}:${amount === 'none'}:${context.order}`,
    );
  return keys;
};

export const foodStepFeatures = (state, span, context) => {
  const joiner = standsApart(state) ? 'apart' : state.joiner;
  const food = span.like ?? span.food;
  const sort = sortOf(food);
  const keys = [
    `food:${span.kind}:${joiner}`,
    `foodSort:${sort}:${joiner}`,
    `foodAmount:${shapeOf(state.waiting)}:${joiner}`,
    `foodNext:${classAfter(span, context.tokens)}:${food?.group}`,
    `foodAdds:${ADDITION_UNITS.some((unit) => listsUnit(food, unit))}:${joiner}`,
  ];
  if (joiner !== 'apart')
    keys.push(
      `joinWord:${state.joinWord}:${joiner}`,
      `follows:${state.last?.role}:${joiner}:${context.isProse}`,
      `inList:${state.last?.isListed}:${joiner}:${shapeOf(state.host?.amount)}`,
    );
  if (state.last?.role === 'leading') keys.push(`led:${sortOf(foodOf(state.last))}:${sort}`, `led:${sort}:${joiner}`);
  else if (state.host) keys.push(...pairFeatures(state, span, joiner, context));
  if (state.waiting)
    keys.push(
      `amountApart:${Boolean(state.isAmountApart)}:${shapeOf(state.waiting)}`,
      ...fitFeatures('fit', state.waiting, span, context),
    );
  return keys;
};

export const amountStepFeatures = (state, span, context) => {
  const { amount } = span;
  const shape = shapeOf(amount);
  const joiner = state.waiting ? 'waiting' : standsApart(state) ? 'apart' : state.joiner;
  const after = classAfter(span, context.tokens);
  const keys = [
    `place:${shape}:${joiner}`,
    `placeAfter:${shape}:${after}`,
    `placeBetween:${joiner}:${after}:${amount.isEach}`,
  ];
  if (state.waiting) return [...keys, `merges:${shapeOf(state.waiting)}:${shape}`];
  if (!state.last || (joiner === 'apart' && after !== 'edge' && after !== 'and')) return keys;
  const owner = ownerOf(state, amount);
  const earlier = `${shapeOf(owner.amount)}:${Boolean(owner.hasAmountAfter)}`;
  return [...keys, `owner:${earlier}:${shape}`, ...fitFeatures('ownerFit', amount, owner.span, context)];
};
