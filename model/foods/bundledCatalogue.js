import foodsAsset from '../../assets/catalogue/foods.json' with { type: 'json' };
import { openCatalogue } from './catalogue.js';

/** The foods that ship with the app, without the search index: enough to name them. Import this file lazily. */
export const bundledCatalogue = openCatalogue(foodsAsset);
