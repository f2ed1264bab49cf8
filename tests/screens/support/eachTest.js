import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import '../../../locales/source.js';
import { closeApp, loadApp } from './app.jsx';
import { disk } from './nativeSqlite.js';
import { phone } from './phone.js';

configure({ asyncUtilTimeout: 30000 });

// On a cold cache this transforms React Native, which must not count against the first test's time.
const LOAD_TIMEOUT_MS = 600000;
beforeAll(loadApp, LOAD_TIMEOUT_MS);

// The app runs on real timers, which may also fire between two steps of a test, where no act() can cover them.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// So that no test waits for a sheet to slide.
beforeEach(() => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
});

afterEach(async () => {
  disk.failure = null;
  await closeApp();
  jest.useRealTimers();
  disk.database = null;
  Object.assign(phone, { locales: null, twelveHours: false });
});
