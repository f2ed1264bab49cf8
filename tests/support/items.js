import fc from 'fast-check';
import { blankItem, linkTo } from '../../model/meals/items.js';
import { newId, testContext } from './diary.js';

export const weightAmount = (grams) => ({ quantity: grams, unit: 'g', grams });

/** An item of a made-up food, so that a test's figures do not depend on the catalogue. */
export const madeUpItem = (label, grams, values = {}) => {
  const food = {
    id: `made-up:${label}`,
    nameEn: label,
    source: { table: 'own' },
    category: 'general',
    ...{ kcal100: 100, protein100: 0, carbs100: 0, sugar100: 0, fat100: 0, satFat100: 0, fibre100: 0, sodiumMg100: 0 },
    portions: [{ unit: 'serving', grams: 125 }],
    ...values,
  };
  return { ...blankItem(newId(), label), ...linkTo(food), ...weightAmount(grams) };
};

const { catalogue } = testContext().foods;

export const anyFood = fc.nat(catalogue.size - 1).map(catalogue.at);

export const foodNamed = (name) => testContext().foods.search(name)[0].food;
