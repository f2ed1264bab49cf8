import { StyleSheet } from 'react-native';
import { NUTRIENTS } from '../../model/basics/nutrients.js';
import { largeText, space } from '../../styles/tokens.js';

export const nutrientLabel = (key) => (key === 'kcal' ? 'kcal' : `${NUTRIENTS[key].name} ${NUTRIENTS[key].unit}`);

export const grid = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  cell: { flexBasis: largeText ? '100%' : '30%', flexGrow: 1, maxWidth: largeText ? '100%' : '49%', minWidth: 100 },
  more: { alignSelf: 'flex-start' },
});
