// Lets plain Node run code that has Lingui's macros. Import this, and then that code with `await import()`.
import { register } from 'node:module';
import '../../locales/source.js';

register('./macroHooks.js', import.meta.url);
