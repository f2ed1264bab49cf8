import { space } from '../../../styles/tokens.js';

// Four, five or six weeks share one height, so nothing under the grid moves from month to month.
export const GRID_HEIGHT = 6 * 50;
export const COMPACT_GRID_HEIGHT = 6 * 40;

export const GRID_PADDING = space.xs;

// A cell centres its number and its mark, on a ground that stands `inset` from its edges.
export const CELL = { number: 22, gap: 0, mark: 20, inset: 1.5 };

export const NARROW_PHONE = 360;
