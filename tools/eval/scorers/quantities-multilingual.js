export { scoreQuantities as default } from '../quantityScoring.js';
