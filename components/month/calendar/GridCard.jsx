import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import Swipe from '../../common/Swipe.jsx';
import { GRID_PADDING } from './gridLayout.js';

/** The room within the card. It is worked out and not measured, so that a drawing is whole in its first frame. */
export const useGridWidth = () => useWindowDimensions().width - 2 * (space.l + GRID_PADDING);

/** The card around a month or a year, which a swipe steps. */
const GridCard = (props) => {
  const { surface } = useTheme();
  return <Swipe style={[surface.card, styles.card]} {...props} />;
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: GRID_PADDING, paddingVertical: space.m, gap: space.s },
});

export default GridCard;
