import { buildIndex } from './match/index/buildIndex.js';
import { openIndex } from './match/index/openIndex.js';
import { withUsage } from './match/index/usage.js';
import { searchIndexes } from './match/search/search.js';

const NO_USAGE = new Map();

const assemble = (catalogue, catalogueIndex, inRegion, { ownFoods = [], usage = NO_USAGE }) => {
  const ownById = new Map(ownFoods.map((food) => [food.id, food]));
  const indexes = [withUsage(catalogueIndex, usage, catalogue.positionOf)];
  if (ownFoods.length > 0) {
    const ownIndex = openIndex(buildIndex(ownFoods), { at: (position) => ownFoods[position], own: true });
    const ownPositions = new Map(ownFoods.map((food, position) => [food.id, position]));
    indexes.push(withUsage(ownIndex, usage, (id) => ownPositions.get(id)));
  }
  return {
    catalogue,
    ownFoods,
    usage,
    indexes,
    byId: (id) => ownById.get(id) ?? catalogue.byId(id),
    search: (query, { lang = 'en', limit = 10 } = {}) => searchIndexes(indexes, query, { lang, limit }),
    withPersonal: (personal) => assemble(catalogue, catalogueIndex, inRegion, personal),
    inRegion,
  };
};

/**
 * The one object through which foods are found: `search(query, {lang, limit})`, `byId(id)`, `indexes` (for the
 * matcher: the catalogue's first) and `withPersonal({ownFoods, usage})`, where usage maps a food id to times logged.
 * `inRegion(region)` gives the catalogue's foods alone, as another region has them.
 */
export const openFoods = (catalogue, indexAsset, inRegion) =>
  assemble(catalogue, openIndex(indexAsset, catalogue), inRegion, {});
