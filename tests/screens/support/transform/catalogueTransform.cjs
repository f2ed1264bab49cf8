// Gives Jest a .po file as Metro does. Lingui reads catalogues asynchronously, which Jest's transforms cannot.
const { createCompiledCatalog } = require('@lingui/cli/api');
const { formatter } = require('@lingui/format-po');
const path = require('node:path');

exports.process = (text, filename) => {
  const translated = Object.entries(formatter().parse(text)).filter(([, { translation }]) => translation);
  const messages = Object.fromEntries(translated.map(([id, { translation }]) => [id, translation]));
  return { code: createCompiledCatalog(path.basename(path.dirname(filename)), messages, { namespace: 'cjs' }).source };
};
