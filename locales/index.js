import english from './en/index.js';

/** Each language under its own name. `load` resolves to its module, which nothing else imports. */
export const INTERFACE_LANGUAGES = {
  en: { name: 'English', load: async () => ({ default: english }) },
  es: { name: 'Español', load: () => import('./es/index.js') },
  fr: { name: 'Français', load: () => import('./fr/index.js') },
  nl: { name: 'Nederlands', load: () => import('./nl/index.js') },
};
