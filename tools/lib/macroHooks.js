import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import babelConfig from '../../babel.config.cjs';
import { PROJECT_DIR } from './expo.js';

export const load = async (url, context, nextLoad) => {
  const loaded = await nextLoad(url, context);
  if (loaded.format !== 'module' || url.includes('/node_modules/')) return loaded;
  const source = String(loaded.source);
  if (!source.includes('@lingui/core/macro')) return loaded;
  const options = {
    cwd: PROJECT_DIR,
    filename: fileURLToPath(url),
    configFile: false,
    plugins: babelConfig.plugins,
    retainLines: true,
  };
  return { ...loaded, source: (await transformAsync(source, options)).code };
};
