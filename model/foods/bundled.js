import foodsAsset from '../../assets/catalogue/foods.json' with { type: 'json' };
import indexAsset from '../../assets/catalogue/index.json' with { type: 'json' };
import { openCatalogue } from './catalogue.js';
import { openFoods } from './foods.js';
import { remembering } from '../basics/memo.js';
import { REGIONS } from './regions.js';

const foodsIn = remembering((region) => openFoods(openCatalogue(foodsAsset, region), indexAsset, foodsIn));

/**
 * The foods that ship with the app, as they are called and portioned in a country. Import this file lazily: it holds
 * the two large assets.
 */
export const bundledFoods = (country = null) => foodsIn(REGIONS.includes(country) ? country : null);
