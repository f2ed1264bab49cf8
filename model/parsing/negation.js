// Takes out what was not eaten, and notes it on the food that it was left out of.
import { words } from '../foods/text.js';
import { bestOfNames } from './matching.js';
import { isCondimentFor } from './additions.js';

const PURE_SUGAR = 95;

/** How the catalogue's English names mark the sugarless sort of a food. */
const SUGARLESS = [['unsweetened'], ['diet'], ['sugar', 'free']];

/** "No-bake cookie" and "no fat yoghurt" deny only their first word. */
const keptRest = (item, host, context) => {
  const [first, ...rest] = item.terms;
  const hasHost = host && item.joiner !== 'and' && item.joiner !== 'with' && !item.amount;
  if (!item.match || item.match.named.includes(first) || !rest.some(({ kind }) => kind === 'word')) return null;
  if (hasHost && (item.joiner === null || first.kind === 'soft')) return null;
  return { ...item, isNegated: false, match: bestOfNames([item.match.name], rest, context) ?? item.match };
};

/** "Without milk or sugar" denies both. After "and" only a condiment is denied, so that no food is lost. */
const continuesDenial = (item, host, foodOf) =>
  !item.amount && (item.followsNor || (item.joiner === 'and' && isCondimentFor(foodOf(item), host && foodOf(host))));

/** "Cola without sugar" is another food than cola, if the catalogue has it. */
const unsweetened = (host, denied, { foodOf, lexicon }) => {
  const food = foodOf(host);
  if (!(foodOf(denied)?.sugar100 >= PURE_SUGAR && food?.sugar100 > 0)) return null;
  const [name] = SUGARLESS.flatMap((prefix) => lexicon.named([...prefix, ...words(food.nameEn)]));
  return name ? { ...host.match, name } : null;
};

export const applyNegations = (items, context) => {
  const kept = [];
  let waiting = [];
  let isDenying = false;
  for (const item of items) {
    const host = kept[kept.length - 1];
    const rest = item.isNegated ? keptRest(item, host, context) : null;
    isDenying = !rest && (item.isNegated || (isDenying && continuesDenial(item, host, context.foodOf)));
    if (!isDenying) {
      kept.push({ ...(rest ?? item), amount: item.amount ?? waiting[0]?.amount ?? null, denied: waiting });
      waiting = [];
    } else if (host && !item.amount?.isArticle) {
      host.denied.push(item);
      host.match = unsweetened(host, item, context) ?? host.match;
    } else waiting.push(item);
  }
  return kept;
};
