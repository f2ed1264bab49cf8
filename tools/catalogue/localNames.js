// Brands, short forms and local dishes: curation/names/<regions>.psv, and the words of curation/regions.psv.
import { BRAND } from '../../model/foods/match/index/layout.js';
import { LANGUAGES } from '../../model/foods/names.js';
import { REGIONS } from '../../model/foods/regions.js';
import { curationFileNames, readCurationFile, splitList, splitWeights } from './curationFiles.js';
import { portionProblems } from './entries.js';
import { nameKey } from './names.js';

const readCountryRows = ({ folder, report }) =>
  curationFileNames(folder, 'names').flatMap((file) => {
    const regions = file.split('.')[0].toUpperCase().split('-');
    const rows = readCurationFile(folder, `names/${file}`, ['names', 'lang', 'food', 'portions', 'sides'], report);
    return rows.map((row) => ({ ...row, regions, isCountryRow: true }));
  });

const problemsOf = (row, idOf) =>
  [
    !row.regions.every((region) => REGIONS.includes(region)) && `unknown region in ${row.regions.join(', ')}`,
    ![...LANGUAGES, BRAND].includes(row.lang) && `unknown language "${row.lang}"`,
    !idOf(row.food) && `unknown food "${row.food}"`,
    ...portionProblems(splitWeights(row.portions)),
    ...splitWeights(row.sides ?? '').map(({ name, grams }) => !(idOf(name) && grams > 0) && `bad side "${name}"`),
  ].filter(Boolean);

/** Only regions.psv may give a generic name another meaning. */
const clashOf = (name, row, id, owners) => {
  const generic = (row.lang === BRAND ? LANGUAGES : [row.lang]).map((lang) => owners[lang].get(nameKey(name)));
  const other = generic.some((owner) => owner?.id === id) ? null : generic.find(Boolean);
  return row.isCountryRow && other && `name clash: "${name}" also names ${other.id} (${other.names.en[0]})`;
};

/** A Map from a food's id to its `[{ name, lang, regions, portions, sides }]`. */
export const readLocalNames = (curation, regionRows, owners) => {
  const { report, idOf } = curation;
  const byFood = new Map();
  const taken = new Map();
  for (const row of [...regionRows.filter(({ names }) => names), ...readCountryRows(curation)]) {
    const problems = problemsOf(row, idOf);
    problems.forEach((problem) => report(row.place, problem));
    if (problems.length > 0) continue;
    const id = idOf(row.food);
    const portions = splitWeights(row.portions).map(({ name, grams }) => ({ unit: name, grams }));
    const sides = splitWeights(row.sides ?? '').map(({ name, grams }) => ({ foodId: idOf(name), grams }));
    if (!byFood.has(id)) byFood.set(id, new Map());
    for (const name of splitList(row.names)) {
      const meaning = `${row.regions[0]} ${row.lang} ${nameKey(name)}`;
      const clash = taken.has(meaning) ? `"${name}" is also at ${taken.get(meaning)}` : clashOf(name, row, id, owners);
      if (clash) report(row.place, clash);
      taken.set(meaning, row.place);
      // Countries that agree on a name share one entry of the index.
      const key = JSON.stringify([nameKey(name), row.lang, portions, sides]);
      const regions = [...(byFood.get(id).get(key)?.regions ?? []), ...row.regions];
      byFood.get(id).set(key, { name, lang: row.lang, regions, portions, sides });
    }
  }
  return new Map([...byFood].map(([id, names]) => [id, [...names.values()]]));
};
