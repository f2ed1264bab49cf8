import foodsAsset from '../../assets/catalogue/foods.json' with { type: 'json' };
import indexAsset from '../../assets/catalogue/index.json' with { type: 'json' };
import { openCatalogue } from './catalogue.js';
import { openFoods } from './foods.js';

let foods = null;

/** The foods that ship with the app. Import this file lazily: it holds the two large assets. */
export const bundledFoods = () => (foods ??= openFoods(openCatalogue(foodsAsset), indexAsset));
