// Weights map a feature to a row of numbers, one for each role. They ship as a text for each kind of feature, in
// tenths, which takes a quarter of the room that an object does in a phone's bundle.

const TENTHS = 10;

export const packWeights = (weights) => {
  const kinds = {};
  for (const [key, row] of Object.entries(weights)) {
    const at = key.indexOf(':');
    (kinds[key.slice(0, at)] ??= []).push(
      `${key.slice(at + 1)}=${row.map((weight) => Math.round(weight * TENTHS) || '')}`,
    );
  }
  return Object.fromEntries(Object.entries(kinds).map(([kind, packed]) => [kind, packed.join('|')]));
};

const fromTenths = (tenths) => tenths / TENTHS;

export const unpackWeights = (kinds) => {
  const weights = {};
  Object.keys(kinds).forEach((kind) =>
    kinds[kind].split('|').forEach((packed) => {
      const at = packed.lastIndexOf('=');
      weights[`${kind}:${packed.slice(0, at)}`] = packed
        .slice(at + 1)
        .split(',')
        .map(fromTenths);
    }),
  );
  return weights;
};

export const sumOf = (keys, weights, slot = 0) => {
  let sum = 0;
  for (let place = 0; place < keys.length; place++) sum += weights[keys[place]]?.[slot] ?? 0;
  return sum;
};
