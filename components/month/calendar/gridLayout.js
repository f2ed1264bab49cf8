import { Dimensions } from 'react-native';
import { space } from '../../../styles/tokens.js';

// Four, five or six weeks share one height, so nothing under the grid moves from month to month.
export const GRID_HEIGHT = 6 * 50;
export const COMPACT_GRID_HEIGHT = 6 * 40;

export const IS_NARROW = Dimensions.get('window').width < 360;

export const GRID_PADDING = IS_NARROW ? space.xs : space.s;

// A cell's ground stands `inset` from its edges. Its mark is centred between its number and `lift` above its foot.
export const CELL = { number: 22, lift: 6, inset: 1.5 };
