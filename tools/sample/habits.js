import { bundledFoods } from '../../model/foods/bundled.js';
import { linkKey } from '../../model/parsing/linking.js';
import { settledItems } from '../../model/recipes/recipe.js';
import { recipeRow } from '../../model/recipes/rows.js';
import { typedMeal } from './meals.js';
import { OWN_TAG, RECIPES } from './menu.js';

const REGULARS = [
  { type: 'Walking', intensity: 'moderate', minutes: 30 },
  { type: 'Cycling', intensity: 'light', minutes: 40 },
  { type: 'Running', intensity: 'vigorous', minutes: 25 },
];

const OWN_FOOD = {
  nameEn: 'Gran’s flapjack',
  category: 'general',
  kcal100: 452,
  protein100: 6.1,
  carbs100: 58,
  sugar100: 29,
  fat100: 21,
  satFat100: 11,
  fibre100: 4.8,
  sodiumMg100: 160,
  portions: [{ unit: 'piece', grams: 55 }],
};

/** What the diarist keeps coming back to. */
export const makeHabits = (chance, since) => ({
  weightKg: 72,
  regulars: REGULARS.map((regular) => ({ ...regular, id: chance.newId() })),
  recipes: RECIPES.map(({ text, ...recipe }) => ({
    ...recipe,
    id: chance.newId(),
    items: settledItems(typedMeal(text, chance).items, chance.newId),
    createdAt: since,
  })),
  ownFood: { ...OWN_FOOD, id: chance.newId(), updatedAt: since },
});

/** The habits as rows, with the use that the days' `tables` made of them. */
export const habitRows = ({ weightKg, regulars, recipes, ownFood }, tables, since) => {
  const [{ food: tea }] = bundledFoods().search('tea with milk');
  const mug = { quantity: 1, unit: 'mug', grams: 300 };
  return {
    Recipe: recipes.map((recipe) => ({
      ...recipeRow(recipe),
      variantOfId: recipes.find((other) => other.name === recipe.variantOf)?.id,
      lastUsed: tables.Meal.findLast((meal) => meal.recipeId === recipe.id)?.createdAt,
    })),
    SavedActivity: regulars.map((regular) => ({
      ...regular,
      useCount: tables.ActivityEntry.filter((entry) => entry.savedActivityId === regular.id).length,
    })),
    Tag: [OWN_TAG],
    OwnFood: [ownFood],
    FoodLink: [{ words: linkKey('brew'), foodId: tea.id, foodName: tea.nameEn, updatedAt: since }],
    RememberedAmount: [
      {
        id: `${tea.id} alone`,
        foodId: tea.id,
        foodName: tea.nameEn,
        role: 'alone',
        amount: mug,
        latest: mug,
        updatedAt: since,
      },
    ],
    Settings: [{ weightKg }],
  };
};
