import { recipeItemOfPhrase } from '../recipes/phrases.js';

export const recipeItemsOfPhrase = (phrase, context) => [recipeItemOfPhrase(phrase, context)];

export const sourceOfPhrases = (_draft, phrases) => ({ source: {}, phrases });
