import { create } from 'zustand';

/** How far the writing or reading of a file is, in whole percent, or null when that is not known. */
export const useFilePercent = create(() => null);

// Each step is a frame that the work waits for.
const STEP = 10;

export const onProgress = (share) => useFilePercent.setState(Math.floor((share * 100) / STEP) * STEP);

export const endProgress = () => useFilePercent.setState(null);
