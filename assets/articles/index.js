import { BODY_ARTICLES } from './body.js';
import { FOOD_ARTICLES } from './food.js';
import { PRIVACY_ARTICLE } from './privacy.js';

/** Each is `{ id, title, summary, icon, category?, sections: { heading: [paragraph] }, links: [{ title, url }] }`. */
export const ARTICLES = [...FOOD_ARTICLES, ...BODY_ARTICLES, PRIVACY_ARTICLE];
