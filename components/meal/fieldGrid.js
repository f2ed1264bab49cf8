import { NUTRIENTS } from '../../model/basics/nutrients.js';
import { makeStyles } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { nutrientName } from '../../viewmodel/language/vocabulary.js';

export const nutrientLabel = (key) => (key === 'kcal' ? 'kcal' : `${nutrientName(key)} ${NUTRIENTS[key].unit}`);

export const useGrid = makeStyles(({ largeText }) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  cell: { flexBasis: largeText ? '100%' : '30%', flexGrow: 1, maxWidth: largeText ? '100%' : '49%', minWidth: 100 },
  more: { alignSelf: 'flex-start' },
}));
