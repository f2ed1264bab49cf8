import { configure } from '@testing-library/react-native';
import { closeApp } from './app.jsx';
import { disk } from './nativeSqlite.js';

configure({ asyncUtilTimeout: 10000 });

afterEach(async () => {
  disk.failure = null;
  await closeApp();
  jest.useRealTimers();
  disk.database = null;
});
