import { en } from './en.js';
import { es } from './es.js';
import { fr } from './fr.js';
import { nl } from './nl.js';

export const LANGUAGE_FILES = { en, nl, es, fr };
