import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { PROJECT_DIR } from '../lib/expo.js';

const config = getConfig({ cwd: PROJECT_DIR });

export const { locales } = config;

/** Lingui's catalogue: `collect()` gives the messages in the code, and `read(locale)` those in a language's file. */
export const openCatalogue = async () => (await getCatalogs(config))[0];
