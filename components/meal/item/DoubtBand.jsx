import { View } from 'react-native';
import { space } from '../../../styles/tokens.js';
import Doubt from '../rows/Doubt.jsx';
import RowBand from '../rows/RowBand.jsx';

/** The question of an item's row, across a card of its editor. */
const DoubtBand = ({ item }) => (
  <RowBand inDoubt depth={0}>
    <View style={{ paddingVertical: space.m }}>
      <Doubt item={item} />
    </View>
  </RowBand>
);

export default DoubtBand;
