import { t } from '@lingui/core/macro';
import { useEffect, useLayoutEffect } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { create } from 'zustand';
import { applyTheme, paintWindow, themeAtStart } from '../../model/device/appearance';
import { useTextSize } from '../../model/device/textSize';
import { showFailure } from './notice.js';

export { themeAtStart };

const useMotion = create(() => ({ reduced: false }));

const setReduced = (reduced) => useMotion.setState({ reduced });

/** True when the phone is set to reduce motion: nothing then slides. */
export const useReducedMotion = () => useMotion((motion) => motion.reduced);

/** Follows the phone for the whole app. `choice` is the Theme setting. */
export const useAppearance = (choice) => {
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useLayoutEffect(() => applyTheme(choice), [choice]);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return { scheme: choice === 'system' ? phoneScheme : choice, ...useTextSize() };
};

export const useWindowColor = (color) =>
  useEffect(() => {
    paintWindow(color).catch((error) => showFailure(t`The background could not be changed.`, error));
  }, [color]);

/** Scrolls a page to `y`, at once where the phone asks for less motion. */
export const scrollPage = (scrollRef, y) => scrollRef.current?.scrollTo({ y, animated: !useMotion.getState().reduced });
