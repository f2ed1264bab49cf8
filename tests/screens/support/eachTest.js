import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { closeApp } from './app.jsx';
import { disk } from './nativeSqlite.js';

configure({ asyncUtilTimeout: 10000 });

// Results reach the screens on a timer, which may fire between a test's steps.
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

afterEach(async () => {
  await closeApp();
  Object.assign(disk, { database: null, failure: null });
});
