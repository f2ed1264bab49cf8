// A link is in doubt when a rival reading with clearly other nutrients scores nearly as well, or when it was made in a
// way that often goes wrong. A second set of learned weights puts the two together.
import { differClearly, relationOf } from '../../foods/facts.js';
import { BRAND } from '../../foods/match/index/layout.js';
import { isContent, isExact } from '../lattice/names.js';
import { isDescribedBy } from '../lattice/spanFeatures.js';
import { textOf } from '../text/readText.js';
import { eachStep } from './beam.js';
import { standsApart } from './steps.js';

const FARTHEST_RIVAL = 6;
const PLAIN_NAME_MARGIN = 1.5;

/** For each token, the steps over it that are near the best reading, as `{ step, behind }`. */
const nearSteps = (graph, length) => {
  const near = Array.from({ length }, () => []);
  eachStep(graph, Math.max, (step, score) => {
    if (-score > FARTHEST_RIVAL || step.span.kind === 'amount') return;
    for (let place = step.span.from; place < step.span.to; place++) near[place].push({ step, behind: -score });
  });
  return near;
};

const isCounted = ({ role }) => role === 'item' || role === 'added' || role === 'leading';

/** How a rival step reads the words of the chosen one; null when that comes to much the same. */
const differenceOf = (chosen, rival) => {
  const [span, other] = [chosen.span, rival.span];
  const coversCore = other.from <= (span.core ?? span).from && other.to >= (span.core ?? span).to;
  if (other.kind !== 'food') return coversCore ? other.kind : null;
  if (isCounted(rival) !== isCounted(chosen)) return coversCore ? 'role' : null;
  if (other.food.id === span.food.id) return null;
  if (other.from !== span.from || other.to !== span.to) return 'cut';
  return differClearly(span.food, other.food) ? 'food' : 'near food';
};

/** Whether the foods that the span's words name are in the food that it became: no salami is in a ham baguette. */
const lackFeatures = ({ from, to, food, core }, coresFrom, context) => {
  const source = core?.match.entry.regions ? (core.match.entry.lang === BRAND ? 'brand' : 'local') : 'generic';
  const keys = [`source:${source}:${food.group}`];
  for (const inner of coresFrom.slice(from, to).flat()) {
    if (inner.to > to || inner.to - inner.from === to - from || inner.food.id === food.id) continue;
    const text = textOf(context.tokens, inner.from, inner.to);
    if (isDescribedBy(food, { text }, context) || food.ingredients?.some(({ foodId }) => foodId === inner.food.id))
      continue;
    const relation = relationOf(food, inner.food, context.foods.catalogue);
    keys.push(`lacks:${source}:${relation}`, `lacks:${inner.food.group}:${relation === 'kin'}`);
  }
  return keys;
};

/** A generic name, typed as it is and by itself, is doubted only for a close rival or a food like it before it. */
const isPlainName = ({ core, modifiers, from, to }, { lang, tokens }) =>
  !core ||
  (modifiers.length === 0 &&
    core.isWhole &&
    isExact(core) &&
    core.match.entry.lang === lang &&
    !core.match.entry.regions &&
    !isContent(tokens[from - 1]) &&
    !isContent(tokens[to]));

/** For each food of the best reading, a Map from its step to `{ keys, rivals }`: doubt's features, and other foods. */
export const doubtsOf = (graph, steps, context) => {
  const near = nearSteps(graph, context.tokens.length);
  const coresFrom = context.tokens.map(() => []);
  context.cores.forEach((core) => core.isWhole && core.rank === 0 && coresFrom[core.from].push(core));
  return new Map(
    steps
      .filter(({ span }) => span.kind === 'food')
      .map((step) => {
        const others = near
          .slice(step.span.from, step.span.to)
          .flat()
          .sort((a, b) => a.behind - b.behind);
        const margins = new Map();
        for (const other of others) {
          const difference = differenceOf(step, other.step);
          if (difference && !margins.has(difference)) margins.set(difference, other.behind);
        }
        const least = Math.min(
          FARTHEST_RIVAL,
          ...[...margins].map(([kind, behind]) => (kind === 'near food' ? Infinity : behind)),
        );
        const related = step.keys.filter((key) => key.startsWith('related:') && !key.startsWith('related:null'));
        const keys = [
          'doubt:any',
          ...Array.from({ length: Math.ceil(2 * (FARTHEST_RIVAL - least)) }, (_, closeness) => `margin:${closeness}`),
          ...[...margins].map(([kind, behind]) => `rival:${kind}:${Math.floor(behind / 2)}`),
          ...step.span.evidence.flatMap((features) => features.keys),
          ...lackFeatures(step.span, coresFrom, context),
          ...related.map((key) => `${key}:${step.role}`),
          `role:${step.role}:${step.previous.state.joiner}`,
        ];
        const rivals = others
          .map((other) => other.step.span.food)
          .filter((food) => food && food.id !== step.span.food.id);
        return [
          step,
          {
            keys:
              isPlainName(step.span, context) &&
              least > PLAIN_NAME_MARGIN &&
              (related.length === 0 || standsApart(step.previous.state))
                ? []
                : keys,
            rivals: [...new Set(rivals)],
          },
        ];
      }),
  );
};

const LITTLE_GRAMS = 5;
const GOES_AGAINST = {
  meatless: (food) => food.group !== 'vegetables' && food.group !== 'pulses',
  sugarless: (food) => food.sugar100 > LITTLE_GRAMS && food.group !== 'fruit',
  lowFat: (food) => food.fat100 > LITTLE_GRAMS,
  alcoholFree: (food) => food.category === 'alcohol',
};

/** A diet word that the catalogue cannot meet is always a doubt, where the nutrients would differ. */
export const missesDiet = ({ food, modifiers }) =>
  modifiers.some(({ how, modifier }) => how === 'unmet' && GOES_AGAINST[modifier.diet]?.(food));
