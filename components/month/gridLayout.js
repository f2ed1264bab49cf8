import { space } from '../../styles/tokens.js';

// Four, five or six weeks share one height, so nothing under the grid moves from month to month.
export const GRID_HEIGHT = 6 * 50;

export const GRID_PADDING = space.xs;

// A cell centres its number, a gap and its mark.
export const CELL = { number: 22, gap: 2, mark: 22 };
