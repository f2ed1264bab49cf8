import { create } from 'zustand';

/** How far the writing or reading of a file is, in whole percent, or null when that is not known. */
export const useFilePercent = create(() => null);

export const onProgress = (share) => useFilePercent.setState(Math.floor(share * 100));

export const endProgress = () => useFilePercent.setState(null);
