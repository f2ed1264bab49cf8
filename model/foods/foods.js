import { buildIndex } from './search/buildIndex.js';
import { createLexicon } from './search/lexicon.js';
import { openIndex } from './search/openIndex.js';
import { searchIndexes } from './search/search.js';
import { withUsage } from './search/usage.js';

const NO_USAGE = new Map();

const assemble = (catalogue, catalogueIndex, { ownFoods = [], usage = NO_USAGE }) => {
  const ownById = new Map(ownFoods.map((food) => [food.id, food]));
  const indexes = [withUsage(catalogueIndex, usage, catalogue.byId)];
  if (ownFoods.length > 0) {
    const ownIndex = openIndex(buildIndex(ownFoods), { foodAt: (position) => ownFoods[position], own: true });
    indexes.push(withUsage(ownIndex, usage, (id) => ownById.get(id)));
  }
  return {
    catalogue,
    usage,
    lexicon: createLexicon(indexes),
    byId: (id) => ownById.get(id) ?? catalogue.byId(id),
    search: (query, { lang = 'en', limit = 10 } = {}) => searchIndexes(indexes, query, { lang, limit }),
    withPersonal: (personal) => assemble(catalogue, catalogueIndex, personal),
  };
};

/**
 * The one object through which foods are found: `search(query, {lang, limit})`, `byId(id)`, `lexicon` (word-level
 * access, for the meal parser) and `withPersonal({ownFoods, usage})`, where usage maps a food id to times logged.
 */
export const openFoods = (catalogue, indexAsset) =>
  assemble(catalogue, openIndex(indexAsset, { foodAt: catalogue.at, own: false }), {});
