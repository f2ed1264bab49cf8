// Where learning starts. The corpus has no person's own foods or emoji to speak of, so those weights stay as set.
const sizes = [1, 2, 3, 4];
const perWord = (band, weight) => sizes.map((size) => [`band:${band}:${size}`, [weight + 2.5 * (size - 1)]]);

export const SET_WEIGHTS = Object.fromEntries([
  ['personal:name', [12]],
  ['personal:word', [8]],
  ['emoji:food', [3]],
  ...perWord('exact', 2),
  ...perWord('plural', 1.8),
  ...perWord('foreignExact', 1),
  ...perWord('foreignPlural', 0.8),
  ...perWord('reordered', 0.5),
  ...['wholeWord', 'prefix', 'typo'].flatMap((band) => perWord(band, 0)),
  ...['wholeWord', 'scattered', 'prefix', 'typo', 'partial'].flatMap((band) => perWord(`${band} part`, -1.5)),
  ...[1, 2].flatMap((rank) => [true, false].map((isWhole) => [`rank:${rank}:${isWhole}`, [-rank]])),
  ...['indexed', 'descriptor', 'chatter', 'the', 'of', 'and', 'with', 'one', 'unit'].map((kind) => [
    `unknown:${kind}`,
    [-3],
  ]),
  ['unknownInWord:end', [-6]],
  ['unknown:inName', [-6]],
  ['unknown:unknown', [-1.5]],
  ['modifier:descriptor', [0.5]],
  ['modifier:diet', [1]],
  ['modifier:unknown', [-1]],
  ...['article', 'count', 'unit', 'bare unit', 'size', 'measure', 'kcal'].flatMap((shape) => [
    ...sizes.map((pieces) => [`amount:${shape}:${pieces}`, [pieces]]),
    ...['apart', 'none', 'and', 'with'].map((joiner) => [`place:${shape}:${joiner}`, [0, -0.5, 0, -3]]),
  ]),
  ['food:food:with', [0, 0.5, -3, -2]],
  ...['apart', 'and', 'none'].map((joiner) => [`food:food:${joiner}`, [0, -1, -3, -3]]),
  ['food:food:without', [-3, -3, -3, -3, 0]],
]);
