// Scores readings against the corpus's labels, as the evaluation of typed entries does.
import { readPrepared } from '../../model/parsing/reading.js';
import { LEAST_FAULT } from './costs.js';

/** `{ isRight, isMarked }`, and the `links` as `{ keys, isWrong, isNear }`. */
export const judge = (example, model) => {
  const { steps, doubtOf } = readPrepared(example, model);
  const { costs } = example;
  const isWrong = (step) => costs.ofStep(step) >= LEAST_FAULT;
  const counted = steps.filter(({ role }) => ['item', 'added', 'leading'].includes(role));
  const linked = steps.filter(({ span, role }) => span.food && role !== 'denied');
  const isUnlinked = counted.some(({ span }) => !span.food) || steps.some(({ role }) => role === 'lone');
  return {
    steps,
    isRight: !steps.some(isWrong),
    isUnlinked,
    isMarked: isUnlinked || linked.some((step) => doubtOf({ step }).isUnsure),
    links: linked.map((step) => ({
      keys: doubtOf({ step }).keys,
      isWrong: isWrong(step),
      isNear: costs.labelOf(step.span)?.isNear,
    })),
  };
};

const percent = (outcomes, counts) => Number(((100 * outcomes.filter(counts).length) / outcomes.length).toFixed(1));

/** The shares of entries that are `right`, that are wrong with no mark (`silent`), and of right ones with one. */
export const summarise = (outcomes) => ({
  right: percent(outcomes, ({ isRight }) => isRight),
  silent: percent(outcomes, ({ isRight, isMarked }) => !isRight && !isMarked),
  needless: percent(
    outcomes.filter(({ isRight }) => isRight),
    ({ isMarked }) => isMarked,
  ),
});
