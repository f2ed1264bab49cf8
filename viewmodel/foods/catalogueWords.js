import { t } from '@lingui/core/macro';
import { gramsPerUnit, isDrink } from '../../model/foods/portions.js';
import { TABLE_TITLES } from '../../model/foods/sources.js';

export const groupName = (group) =>
  ({
    fruit: t`Fruit`,
    vegetables: t`Vegetables`,
    pulses: t`Pulses and soya`,
    nuts: t`Nuts and seeds`,
    bread: t`Bread and crackers`,
    starches: t`Cereals, pasta, rice and potatoes`,
    dairy: t`Milk, yoghurt and cheese`,
    eggs: t`Eggs`,
    meat: t`Meat and poultry`,
    fish: t`Fish and seafood`,
    fats: t`Fats and oils`,
    sauces: t`Sauces and seasonings`,
    sweets: t`Sweets, cakes and desserts`,
    snacks: t`Savoury snacks`,
    dishes: t`Dishes and soups`,
    drinks: t`Drinks`,
  })[group] ?? t`No food group`;

export const cuisineName = (cuisine) =>
  ({
    american: t({ message: 'American', context: 'cuisine' }),
    british: t({ message: 'British', context: 'cuisine' }),
    caribbean: t({ message: 'Caribbean', context: 'cuisine' }),
    chinese: t({ message: 'Chinese', context: 'cuisine' }),
    dutch: t({ message: 'Dutch', context: 'cuisine' }),
    french: t({ message: 'French', context: 'cuisine' }),
    german: t({ message: 'German', context: 'cuisine' }),
    greek: t({ message: 'Greek', context: 'cuisine' }),
    indian: t({ message: 'Indian', context: 'cuisine' }),
    indonesian: t({ message: 'Indonesian', context: 'cuisine' }),
    italian: t({ message: 'Italian', context: 'cuisine' }),
    japanese: t({ message: 'Japanese', context: 'cuisine' }),
    korean: t({ message: 'Korean', context: 'cuisine' }),
    mexican: t({ message: 'Mexican', context: 'cuisine' }),
    'middle-eastern': t({ message: 'Middle Eastern', context: 'cuisine' }),
    'north-african': t({ message: 'North African', context: 'cuisine' }),
    'south-american': t({ message: 'South American', context: 'cuisine' }),
    spanish: t({ message: 'Spanish', context: 'cuisine' }),
    thai: t({ message: 'Thai', context: 'cuisine' }),
    turkish: t({ message: 'Turkish', context: 'cuisine' }),
    vietnamese: t({ message: 'Vietnamese', context: 'cuisine' }),
    'west-african': t({ message: 'West African', context: 'cuisine' }),
  })[cuisine];

/** Where a food's nutrients come from, by its `source.table`. */
export const sourceName = (table) =>
  TABLE_TITLES[table] ??
  { recipe: t`Estimated from a recipe`, own: t`Your own food`, saved: t`Your saved recipe` }[table];

/** "52 kcal per 100 g", or null while energy is hidden. */
export const energyPer100 = (food, format) => {
  const unit = isDrink(food) ? 'ml' : 'g';
  const kcal = food.kcal100 && food.kcal100 * gramsPerUnit(food, unit);
  const energy = format.energyOf({ kcal, kcalEstimated: food.kcalEstimated });
  return energy && t`${energy} per 100 ${unit}`;
};
