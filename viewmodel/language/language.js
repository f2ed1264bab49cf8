import { i18n } from '@lingui/core';

/** The code of the language in use. Safe while drawing, since a change of language draws everything anew. */
export const currentLanguage = () => i18n.locale;
