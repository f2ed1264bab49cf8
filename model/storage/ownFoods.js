import { among } from './rowSql.js';

export const loadOwnFoods = (session) => session.select('OwnFood', 'ORDER BY nameEn COLLATE NOCASE');

/** Remembered links follow its name, and come over from the food `formerId`, whose place it takes. */
export const putOwnFood = async (session, food, formerId = food.id) => {
  if (formerId !== food.id) await session.remove('OwnFood', [formerId]);
  await session.put('OwnFood', [food]);
  const links = await session.select('FoodLink', ...among('foodId', [formerId, food.id]));
  await session.put(
    'FoodLink',
    links.map((link) => ({ ...link, foodId: food.id, foodName: food.nameEn })),
  );
};

/** The links that point to it go too, and its usual amounts. */
export const removeOwnFood = async (session, id) => {
  await session.removeWhere('FoodLink', 'WHERE foodId = ?', [id]);
  await session.removeWhere('RememberedAmount', 'WHERE foodId = ?', [id]);
  await session.remove('OwnFood', [id]);
};
