const { getConfig } = require('@lingui/conf');

module.exports = {
  presets: ['babel-preset-expo'],
  // The English stays in the code, so it needs no catalogue.
  plugins: [
    ['@lingui/babel-plugin-lingui-macro', { stripMessageField: false, linguiConfig: getConfig({ cwd: __dirname }) }],
  ],
};
