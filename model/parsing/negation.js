// Takes out what was not eaten, and notes it on the food that it was left out of.
import { bestOfNames } from './matching.js';
import { isCondimentFor } from './additions.js';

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
    } else if (host && !item.amount?.isArticle) host.denied.push(item);
    else waiting.push(item);
  }
  return kept;
};
