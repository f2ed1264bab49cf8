// A dish whose filling the catalogue lacks is nearest to one with a filling of the same group: a haddock burger is a
// fish burger rather than a hamburger.
import { words } from '../foods/text.js';
import { isWord } from './terms.js';

/** How the catalogue's English names call each group as a filling. */
const FILLING_NAMES = { fish: ['fish', 'seafood'], vegetables: ['vegetable', 'veggie'], pulses: ['bean', 'vegetable'] };

export const nearestDish = (match, head, { lexicon, foodOf }) => {
  if (!match || head.kind !== 'dishes' || match.named.some((term) => term !== head.term && isWord(term))) return match;
  const groups = match.leftOver.filter(isWord).map(({ facts }) => facts.group);
  if (groups.includes('meat')) return match;
  const fillings = FILLING_NAMES[groups.includes('fish') ? 'fish' : groups.find(Boolean)] ?? [];
  const sort = words(foodOf({ match }).nameEn).pop();
  const name = [head.term.word, sort]
    .flatMap((dish) => fillings.flatMap((filling) => lexicon.named([filling, dish])))
    .find(({ position }) => lexicon.foodAt(position).group === 'dishes');
  return name ? { ...match, name, isComplete: false } : match;
};
