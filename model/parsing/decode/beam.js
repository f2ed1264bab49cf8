// Searches the lattice from left to right. The result is a graph of every reading that stayed near the best: its
// nodes are {state, score, steps}, and each step into a node is {previous, span, role, slot, keys, score}.
import { amountStepFeatures, foodStepFeatures } from './stepFeatures.js';
import {
  afterAmount,
  afterAside,
  afterFood,
  AMOUNT_ROLES,
  amountRoles,
  FOOD_ROLES,
  foodRoles,
  isSettled,
  START,
} from './steps.js';
import { sumOf } from './weights.js';

const MOST_NODES = 4;
const BEAM = 5.5;
/** How much a step's own features may be hoped to add to its span's. */
const STEP_HOPE = 3;
const FOODS_PER_STRETCH = 4;
const STUCK_COST = 12;
const NO_KEYS = [];

/** The spans of one token that are worth a step, best first. */
const scoredSpans = (spans, weights, known, bias) => {
  const scoreOf = (features) => known.get(features) ?? known.set(features, sumOf(features.keys, weights)).get(features);
  const taken = new Map();
  return spans
    .map((span) => ({
      span,
      score: span.evidence.reduce((sum, features) => sum + scoreOf(features), bias?.ofSpan(span) ?? 0),
    }))
    .sort((a, b) => b.score - a.score)
    .filter(({ span }) => {
      if (span.kind !== 'food') return true;
      const rivals = taken.get(span.to) ?? [];
      if (rivals.length === FOODS_PER_STRETCH || rivals.includes(span.food)) return false;
      return taken.set(span.to, [...rivals, span.food]);
    });
};

const amountKey = (amount) => (amount ? `${amount.count}${amount.unit}${amount.measure?.quantity}${amount.size}` : '');
const itemKey = (item) =>
  item ? (item.key ??= `${item.span.food?.id}${item.role}${item.isListed}${amountKey(item.amount)}`) : '';

/** Readings with one key go on alike, so only the best of them has to. */
const keyOf = ({ last, host, joiner, article, waiting }) =>
  `${itemKey(last)} ${host === last ? '' : itemKey(host)} ${joiner}${article} ${waiting && amountKey(waiting)}`;

const survivors = (nodes) => {
  const sorted = nodes.slice().sort((a, b) => b.score - a.score);
  // A reading with nothing pending can always go on.
  const settled = sorted.find(({ state }) => isSettled(state));
  return sorted.filter(
    (node, place) => node === settled || (place < MOST_NODES && node.score >= sorted[0].score - BEAM),
  );
};

const KINDS = {
  amount: { all: AMOUNT_ROLES, rolesOf: amountRoles, featuresOf: amountStepFeatures, after: afterAmount },
  food: { all: FOOD_ROLES, rolesOf: foodRoles, featuresOf: foodStepFeatures, after: afterFood },
};
KINDS.unknown = KINDS.food;

/** The nodes that end the text. The trainer's `bias` adds `ofSpan(span)` and `ofRole(span, role)` to the scores. */
export const searchReadings = (lattice, context, weights, bias = null) => {
  const { length } = context.tokens;
  const nodesAt = Array.from({ length: length + 1 }, () => []);
  const bestSettled = nodesAt.map(() => -Infinity);
  const known = new Map();
  let farthest = 0;
  nodesAt[0].push({ state: START, score: 0, steps: [] });

  const isHopeless = (score, to) => score < bestSettled[to] - BEAM;
  const arrive = (step, state) => {
    const { to } = step.span;
    const score = step.previous.score + step.score;
    const key = keyOf(state);
    const node = nodesAt[to].find((other) => other.key === key);
    if (!node) nodesAt[to].push({ key, state, score, steps: [step], best: step });
    node?.steps.push(step);
    if (score > node?.score) Object.assign(node, { state, score, best: step });
    if (!isSettled(state)) return;
    bestSettled[to] = Math.max(bestSettled[to], score);
    farthest = Math.max(farthest, to);
  };

  const advance = (previous, span, spanScore) => {
    if (span.kind === 'aside') {
      const state = afterAside(previous.state, span, context);
      if (state) arrive({ previous, span, role: null, slot: 0, keys: NO_KEYS, score: spanScore }, state);
      return;
    }
    const { all, rolesOf, featuresOf, after } = KINDS[span.kind];
    const roles = rolesOf(previous.state, span, context);
    const keys = roles.length > 0 ? featuresOf(previous.state, span, context) : NO_KEYS;
    const rows = keys.map((key) => weights[key]);
    roles.forEach((role) => {
      const slot = all.indexOf(role);
      let score = spanScore + (bias?.ofRole(span, role) ?? 0);
      for (let place = 0; place < rows.length; place++) score += rows[place]?.[slot] ?? 0;
      if (!isHopeless(previous.score + score, span.to))
        arrive({ previous, span, role, slot, keys, score }, after(previous.state, span, role));
    });
  };

  for (let from = 0; from < length; from++) {
    if (nodesAt[from].length === 0) continue;
    const nodes = survivors(nodesAt[from]);
    scoredSpans(lattice(from), weights, known, bias).forEach(({ span, score }) =>
      nodes.forEach((node) => isHopeless(node.score + score + STEP_HOPE, span.to) || advance(node, span, score)),
    );
    // Whatever the text, some reading gets past this token.
    const isStuck = farthest === from;
    if (isStuck)
      advance(
        nodes.find(({ state }) => isSettled(state)),
        { kind: 'unknown', from, to: from + 1, evidence: [] },
        -STUCK_COST,
      );
  }
  const ends = nodesAt[length].filter(({ state }) => isSettled(state));
  return { nodes: nodesAt.flat(), ends };
};

export const bestSteps = ({ ends }) => {
  const steps = [];
  for (let step = ends.reduce((a, b) => (b.score > a.score ? b : a)).best; step; step = step.previous.best)
    steps.push(step);
  return steps.reverse();
};

/**
 * Calls `visit(step, score)` for each step that leads to an end. The score is that of the readings through the step
 * less that of all readings, as `combine` joins two scores: with Math.max, how far the best of them is behind.
 */
export const eachStep = ({ nodes, ends }, combine, visit) => {
  const before = new Map();
  const join = (known, score) => (known === undefined ? score : combine(known, score));
  for (const node of nodes) {
    before.set(
      node,
      node.steps.reduce((sum, step) => join(sum, before.get(step.previous) + step.score), undefined) ?? 0,
    );
  }
  const total = ends.map((node) => before.get(node)).reduce((sum, score) => combine(sum, score));
  const after = new Map(ends.map((node) => [node, 0]));
  for (const node of [...nodes].reverse()) {
    if (!after.has(node)) continue;
    for (const step of node.steps) {
      const onward = step.score + after.get(node);
      after.set(step.previous, join(after.get(step.previous), onward));
      visit(step, before.get(step.previous) + onward - total);
    }
  }
};
