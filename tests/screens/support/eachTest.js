import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import '../../../locales/source.js';
import { closeApp } from './app.jsx';
import { disk } from './nativeSqlite.js';
import { phone } from './phone.js';

configure({ asyncUtilTimeout: 10000 });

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
