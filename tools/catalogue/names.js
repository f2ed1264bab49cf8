import { wordsKey } from '../../model/foods/text.js';

/** Names that differ only in case, accents or punctuation are one name to search. */
export const nameKey = wordsKey;

export const distinctNames = (names) => {
  const keys = names.map(nameKey);
  return names.filter((_, position) => keys.indexOf(keys[position]) === position);
};

/** Maps each name of one language to its entry. A name has one owner: that is how a bare word gets its default. */
export const nameOwners = (entries, lang, report) => {
  const owners = new Map();
  for (const entry of entries) {
    for (const name of entry.names[lang]) {
      const owner = owners.get(nameKey(name));
      if (!owner) owners.set(nameKey(name), entry);
      else {
        const [first, second] = [entry, owner].map(({ id, names }) => `${id} (${names.en[0]})`);
        report(entry.place, `name clash: ${lang} "${name}" of ${first} also names ${second} at ${owner.place}`);
      }
    }
  }
  return owners;
};
