import { formatNumber } from '../basics/format.js';
import { sodiumMg } from './salt.js';

/** Takes an item's or a total's `saltG` and `saltEstimated`. */
export const formatSalt = ({ saltG, saltEstimated }, saltUnit) => {
  const amount =
    saltUnit === 'sodium' ? `${formatNumber(sodiumMg(saltG))} mg` : `${formatNumber(saltG, saltG < 10 ? 2 : 1)} g`;
  return saltEstimated ? `≈ ${amount}` : amount;
};
