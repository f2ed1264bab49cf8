// What the meal parser knows about foods: curation/sorts.psv and curation/facts.
import { FOOD_TRAITS, SORT_TRAITS, TWIN_KINDS } from '../../model/foods/facts.js';
import { readCurationFile, readCurationRows, splitList, splitWeights } from './curationFiles.js';

const unknownAmong = (what, list, known) =>
  list.filter((entry) => !known.includes(entry)).map((entry) => `unknown ${what} "${entry}"`);

/** `{ sort: { words, holds, traits } }` */
export const readSorts = ({ folder, report }) => {
  const rows = readCurationFile(folder, 'sorts.psv', ['sort', 'words', 'holds', 'traits'], report);
  const names = rows.map(({ sort }) => sort);
  return Object.fromEntries(
    rows.map((row) => {
      const [words, holds, traits] = [row.words, row.holds, row.traits].map(splitList);
      const problems = [...unknownAmong('sort', holds, names), ...unknownAmong('trait', traits, SORT_TRAITS)];
      problems.forEach((problem) => report(row.place, problem));
      return [row.sort, { words, holds, traits }];
    }),
  );
};

const factsOf = (row, idOf) => {
  const twins = splitList(row.twins).map((twin) => twin.split('='));
  const [base] = splitWeights(row.base);
  return {
    sort: row.sort,
    traits: splitList(row.traits),
    twins: Object.fromEntries(twins.map(([diet, name]) => [diet, idOf(name ?? '')])),
    base: base ? { foodId: idOf(base.name), grams: base.grams } : null,
    range: row.range.split('-').map(Number),
  };
};

const problemsOf = ({ sort, traits, twins, base, range }, entry, sorts) =>
  [
    ...unknownAmong('sort', [sort], Object.keys(sorts)),
    ...unknownAmong('trait', traits, FOOD_TRAITS),
    ...unknownAmong('twin', Object.keys(twins), TWIN_KINDS),
    ...Object.entries(twins).map(([diet, id]) => !id && `the ${diet} twin is no catalogue food`),
    base && !(base.foodId && base.grams > 0) && 'the base needs a catalogue food and its grams',
    !(range.length === 2 && range[0] <= entry.portions[0].grams && entry.portions[0].grams <= range[1]) &&
      'the range must be least-most grams, around the default portion',
  ].filter(Boolean);

/** A Map from each food's id to `{ sort, traits, twins, base, range }`. */
export const readFacts = ({ folder, report, idOf }, entries, sorts) => {
  const columns = ['id', 'sort', 'traits', 'twins', 'base', 'range'];
  const rows = new Map(readCurationRows(folder, 'facts', columns, report).map((row) => [row.id, row]));
  const facts = new Map();
  for (const entry of entries) {
    const row = rows.get(entry.id);
    if (row) facts.set(entry.id, factsOf(row, idOf));
    else report(entry.place, `${entry.id} has no row in facts`);
  }
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const { id, place } of rows.values()) {
    const problems = facts.has(id) ? problemsOf(facts.get(id), entriesById.get(id), sorts) : [];
    problems.forEach((problem) => report(place, problem));
    if (!facts.has(id)) report(place, `${id} is not a catalogue food`);
    if (facts.get(facts.get(id)?.twins.meatless)?.traits.includes('meat')) report(place, 'the meatless twin has meat');
  }
  return facts;
};
