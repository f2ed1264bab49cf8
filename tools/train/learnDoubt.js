// Learns which links go wrong, from readings of entries that the weights had not seen.
import { sumOf } from '../../model/parsing/decode/weights.js';
import { chanceFrom } from '../sample/chance.js';
import { adaGrad, learnWeights, shuffled, tidied } from './learn.js';
import { judge, summarise } from './measure.js';

const FOLDS = 3;
const ROUNDS = 4;
const RATE = 0.12;
const LEAST_WEIGHT = 0.05;
const SEED = 'order of links';
/** A link that is only the nearest deserves some doubt, though it is right. */
const DOUBT_OF_NEAREST = 0.5;
/** The corpus is harder than a diary, in which the same threshold marks fewer right entries. */
const MOST_NEEDLESS_PERCENT = 19;
const NO_DOUBT = { doubt: {}, threshold: Infinity };

const unseenLinks = (written, generated) =>
  Array.from({ length: FOLDS }, (_, fold) => {
    const isHeldBack = (__, place) => place % FOLDS === fold;
    const weights = learnWeights([...written.filter((one, place) => !isHeldBack(one, place)), ...generated]);
    return written.filter(isHeldBack).flatMap((example) => judge(example, { weights, ...NO_DOUBT }).links);
  }).flat();

/** Logistic regression over each link's features. */
export const learnDoubt = (written, generated) => {
  const weights = {};
  const move = adaGrad(RATE);
  const links = unseenLinks(written, generated).filter(({ keys }) => keys.length > 0);
  const chance = chanceFrom(SEED);
  for (let round = 0; round < ROUNDS; round++) {
    for (const { keys, isWrong, isNear } of shuffled(links, chance)) {
      const slope = (isWrong ? 1 : isNear ? DOUBT_OF_NEAREST : 0) - 1 / (1 + Math.exp(-sumOf(keys, weights)));
      keys.forEach((key) => move((weights[key] ??= []), 0, slope));
    }
  }
  return tidied(weights, LEAST_WEIGHT);
};

/** The lowest threshold that marks few enough of the kept-aside entries that are right. */
export const tuneThreshold = (keptAside, { weights, doubt }) => {
  const outcomes = keptAside.map((example) => judge(example, { weights, ...NO_DOUBT }));
  const needlessAt = (threshold) =>
    summarise(
      outcomes.map(({ isRight, isUnlinked, links }) => ({
        isRight,
        isMarked: isUnlinked || links.some(({ keys }) => keys.length > 0 && sumOf(keys, doubt) > threshold),
      })),
    ).needless;
  let hundredths = -400;
  while (needlessAt(hundredths / 100) > MOST_NEEDLESS_PERCENT) hundredths += 2;
  return hundredths / 100;
};
