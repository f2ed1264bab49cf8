import { NUTRIENTS } from '../../model/basics/nutrients.js';
import { makeStyles } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';

export const nutrientLabel = (key) => (key === 'kcal' ? 'kcal' : `${NUTRIENTS[key].name} ${NUTRIENTS[key].unit}`);

export const useGrid = makeStyles(({ largeText }) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  cell: { flexBasis: largeText ? '100%' : '30%', flexGrow: 1, maxWidth: largeText ? '100%' : '49%', minWidth: 100 },
  more: { alignSelf: 'flex-start' },
}));
