import { useDeferredValue } from 'react';

/** Draws its children just after the rest of the screen, so that what is in sight answers first. */
const BelowFold = ({ children }) => useDeferredValue(children, null);

export default BelowFold;
