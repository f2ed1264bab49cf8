import { testContext } from '../../support/diary.js';

/** A phone in `lang`, whose owner has an own food, a saved recipe, a remembered link and favourites. */
export const personalContext = (lang) => {
  const context = testContext();
  const results = (query) => context.foods.search(query).map(({ food }) => food);
  const personal = (nameEn, table) => ({
    ...results(nameEn)[0],
    id: `${table}-${nameEn}`,
    nameEn,
    aliases: { en: [], nl: [], es: [], fr: [] },
    popularity: 100,
    source: { table, code: nameEn },
    portions: [{ unit: 'serving', grams: 170 }],
  });
  const foods = context.foods.withPersonal({
    ownFoods: [personal('Granola', 'own'), personal('Chili', 'saved')],
    usage: new Map(['milk', 'bread', 'rice', 'cheese'].map((query) => [results(query)[2].id, 30])),
  });
  return { ...context, foods, lang, links: new Map([['yoghurt', results('soya yoghurt')[0].id]]) };
};
