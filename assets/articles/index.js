import { bodyArticles } from './body.js';
import { foodArticles } from './food.js';
import { privacyArticle } from './privacy.js';

/** Each is `{ id, title, summary, icon, category?, sections: { heading: [paragraph] }, links: [{ title, url }] }`. */
export const articles = () => [...foodArticles(), ...bodyArticles(), privacyArticle()];
