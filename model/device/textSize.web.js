import { useSyncExternalStore } from 'react';

const readScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

// No event tells of a new text size, but a box that is one letter wide changes with it.
const watchScale = (onChange) => {
  const letter = document.body.appendChild(document.createElement('div'));
  letter.style.cssText = 'position: fixed; top: 0; width: 1rem; visibility: hidden';
  const observer = new ResizeObserver(onChange);
  observer.observe(letter);
  return () => {
    observer.disconnect();
    letter.remove();
  };
};

/** react-native-web sets sizes in pixels, which ignore the browser's text size, so they take a `fontFactor`. */
export const useTextSize = () => {
  const textScale = useSyncExternalStore(watchScale, readScale);
  return { textScale, fontFactor: textScale };
};
