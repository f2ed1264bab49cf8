const { readdirSync } = require('node:fs');

const folders = readdirSync(`${__dirname}/locales`, { withFileTypes: true }).filter((entry) => entry.isDirectory());

module.exports = {
  sourceLocale: 'en',
  locales: folders.map((folder) => folder.name),
  catalogs: [
    {
      path: '<rootDir>/locales/{locale}/messages',
      include: ['RootTabs.jsx', 'components', 'viewmodel', 'assets/articles'].map((path) => `<rootDir>/${path}`),
    },
  ],
  format: 'po',
  formatOptions: { lineNumbers: false },
  orderBy: 'message',
};
