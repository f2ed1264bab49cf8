// Learns the weights of readings: a linear model, moved by AdaGrad towards the readings nearest to the labels and away
// from the others in proportion to their likelihood.
import { eachStep, searchReadings } from '../../model/parsing/decode/beam.js';
import { chanceFrom } from '../sample/chance.js';
import { SET_WEIGHTS } from './setWeights.js';

const ROUNDS = 4;
const RATE = 0.3;
const DAMPING = 1;
/** How hard the labels pull in the search for the right reading, and how far ahead it should end up. */
const PULL = 14;
const MARGIN = 1.5;
const LEAST_LIKELIHOOD = 0.003;
const LEAST_WEIGHT = 0.2;
const SNAPSHOTS = 20;
const SEED = 'order of entries';

const logSum = (a, b) => Math.max(a, b) + Math.log1p(Math.exp(-Math.abs(a - b)));

const biasOf = (costs, factor) => ({
  ofSpan: (span) => factor * costs.ofSpan(span),
  ofRole: (span, role) => factor * costs.ofRole(span, role),
});

/** Adds how often each feature is expected among the readings of a search. */
const addExpected = (gradient, graph, sign) =>
  eachStep(graph, logSum, ({ span, keys, slot }, score) => {
    const likelihood = Math.exp(score);
    if (likelihood < LEAST_LIKELIHOOD) return;
    const add = (key, place) => {
      if (!gradient.has(key)) gradient.set(key, []);
      gradient.get(key)[place] = (gradient.get(key)[place] ?? 0) + sign * likelihood;
    };
    span.evidence.forEach((features) => features.keys.forEach((key) => add(key, 0)));
    keys.forEach((key) => add(key, slot));
  });

export const shuffled = (list, chance) =>
  list
    .map((item) => [chance.between(0, 2 ** 30), item])
    .sort(([a], [b]) => a - b)
    .map(([, item]) => item);

/** Moves one weight of a row. Weights that have moved much before move less. */
export const adaGrad = (rate) => {
  const squares = new Map();
  return (row, place, slope) => {
    if (!squares.has(row)) squares.set(row, []);
    const sums = squares.get(row);
    sums[place] = (sums[place] ?? DAMPING) + slope * slope;
    row[place] = (row[place] ?? 0) + (rate * slope) / Math.sqrt(sums[place]);
  };
};

/** Without the weights that are too small to matter, which are most of them. */
export const tidied = (weights, least) =>
  Object.fromEntries(
    Object.keys(weights)
      .sort()
      .map((key) => [
        key,
        Array.from(weights[key], (weight = 0) => (Math.abs(weight) < least ? 0 : Math.round(weight * 10) / 10)),
      ])
      .map(([key, row]) => [key, row.slice(0, row.findLastIndex(Boolean) + 1)])
      .filter(([, row]) => row.length > 0),
  );

const learnFrom = ({ context, lattice, costs }, weights, move) => {
  const gradient = new Map();
  addExpected(gradient, searchReadings(lattice, context, weights, biasOf(costs, -PULL)), 1);
  addExpected(gradient, searchReadings(lattice, context, weights, biasOf(costs, MARGIN)), -1);
  gradient.forEach((slopes, key) =>
    slopes.forEach((slope, place) => Math.abs(slope) > LEAST_LIKELIHOOD && move((weights[key] ??= []), place, slope)),
  );
};

/** Adds to `mean` a `share` of the weights' mean over the last rounds, which is steadier than their end. */
const addRun = (mean, share, examples, chance) => {
  const weights = structuredClone(SET_WEIGHTS);
  const move = adaGrad(RATE);
  const sequence = Array.from({ length: ROUNDS }, () => shuffled(examples, chance)).flat();
  const spacing = Math.floor(sequence.length / 2 / SNAPSHOTS);
  sequence.forEach((example, place) => {
    learnFrom(example, weights, move);
    const left = sequence.length - 1 - place;
    if (left % spacing !== 0 || left / spacing >= SNAPSHOTS) return;
    for (const [key, row] of Object.entries(weights)) {
      mean[key] ??= [];
      row.forEach((weight, slot) => (mean[key][slot] = (mean[key][slot] ?? 0) + (share * weight) / SNAPSHOTS));
    }
  });
};

/** An example is `{ context, lattice, costs }`. Close calls depend on the examples' order, so `runs` are averaged. */
export const learnWeights = (examples, runs = 1) => {
  const mean = {};
  const chance = chanceFrom(SEED);
  for (let run = 0; run < runs; run++) addRun(mean, 1 / runs, examples, chance);
  return tidied(mean, LEAST_WEIGHT);
};
