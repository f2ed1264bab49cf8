// The kind of match sets a score's band, and merit only orders results inside that band.

/** Best first. Down to `reordered`, the query is a whole name. */
export const BANDS = {
  exact: { name: 'exact', floor: 0.98, width: 0.02 },
  plural: { name: 'plural', floor: 0.96, width: 0.02 },
  // The phone's language comes first among whole names: "raisin" is raisins in English, and grapes in French.
  foreignExact: { name: 'foreignExact', floor: 0.94, width: 0.02 },
  foreignPlural: { name: 'foreignPlural', floor: 0.92, width: 0.02 },
  reordered: { name: 'reordered', floor: 0.9, width: 0.02 },
  wholeWord: { name: 'wholeWord', floor: 0.84, width: 0.06 },
  prefix: { name: 'prefix', floor: 0.78, width: 0.06 },
  scattered: { name: 'scattered', floor: 0.72, width: 0.06 },
  typo: { name: 'typo', floor: 0.64, width: 0.08 },
  partial: { name: 'partial', floor: 0.6, width: 0.04 },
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
  localMeaning: 250,
  meaningElsewhere: -120,
  partOfLocalName: -90,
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

/**
 * Curation lists a food's names from the everyday to the obscure. A local name that is typed in full is what the words
 * mean in its region, and otherwise it comes after the generic names.
 */
export const nameMerit = (index, { place, regions }, isWhole) => {
  if (!regions) return Math.max(MERIT.mostForEarlierNames, MERIT.perEarlierName * place);
  const isHere = (regions & index.region) !== 0;
  if (isWhole) return isHere ? MERIT.localMeaning : MERIT.meaningElsewhere;
  return MERIT.partOfLocalName + (isHere ? 0 : MERIT.partOfLocalName);
};
