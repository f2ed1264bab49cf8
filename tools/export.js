import { exportBundles } from './lib/expo.js';

const platforms = process.argv.slice(2);
await exportBundles(platforms, `build/${platforms.join('-')}`);
