import { parseMeal } from '../parsing/parseMeal.js';
import { replyItemOf } from './contract.js';

/** What the server knows: the catalogue, without the phone's language and region or anything that the person taught the app. */
export const serverContext = (foods) => ({ foods: foods.inRegion(null), lang: 'en' });

/** The answer of a server that has no model. */
export const builtInReply = (text, context) => ({ items: parseMeal(text, context).phrases.map(replyItemOf) });
