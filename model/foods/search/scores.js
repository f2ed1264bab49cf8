// The kind of match sets a score's band, and merit only orders results inside that band.

/** Best first. `match` marks the bands in which the query is a whole name. */
export const BANDS = {
  exact: { floor: 0.98, width: 0.02, match: 'exact' },
  plural: { floor: 0.96, width: 0.02, match: 'plural' },
  // The phone's language comes first among whole names: "raisin" is raisins in English, and grapes in French.
  foreignExact: { floor: 0.94, width: 0.02, match: 'exact' },
  foreignPlural: { floor: 0.92, width: 0.02, match: 'plural' },
  reordered: { floor: 0.9, width: 0.02, match: 'reordered' },
  wholeWord: { floor: 0.84, width: 0.06 },
  prefix: { floor: 0.78, width: 0.06 },
  scattered: { floor: 0.72, width: 0.06 },
  typo: { floor: 0.64, width: 0.08 },
  partial: { floor: 0.6, width: 0.04 },
};

// Merit is counted in points of popularity, which runs from 0 to 100.
export const MERIT = {
  own: 2000,
  language: 30,
  languageOfTypo: 65,
  perEarlierName: -4,
  mostForEarlierNames: -28,
  distantForm: -60,
  sameStart: 10,
  sameWords: 35,
  otherOrder: -45,
  wholeName: 25,
  perDoublingOfUse: 25,
  mostForUse: 125,
  perTypo: -110,
  perMissingLetter: -1.5,
  unfinishedWord: -60,
  perExplainedWord: 150,
};
const MERIT_SCALE = 300;
export const SPLIT_COST = 0.8;

export const scoreIn = ({ floor, width }, merit) =>
  floor + width * (0.5 + merit / (2 * (MERIT_SCALE + Math.abs(merit))));

export const foodMerit = (index, position) => {
  const times = index.timesLogged().get(position) ?? 0;
  const use = times > 0 ? Math.min(MERIT.mostForUse, MERIT.perDoublingOfUse * Math.log2(1 + times)) : 0;
  return index.popularity(position) + use + (index.own ? MERIT.own : 0);
};

// Curation lists a food's names from the everyday to the obscure.
export const nameMerit = (entry) => Math.max(MERIT.mostForEarlierNames, MERIT.perEarlierName * entry.place);
