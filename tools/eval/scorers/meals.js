import { scoreMeals } from '../mealScoring.js';
import { phrasesOf } from '../parseScoring.js';

export default (rows, options) => scoreMeals(rows, ({ text, lang }) => phrasesOf(text, lang), options);
