import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../styles/tokens.js';

/** One line of chips that runs to the edges of the page and scrolls sideways. */
const ChipScroller = ({ children, ...props }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scroller}
    contentContainerStyle={styles.chips}
    {...props}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.l },
  chips: { gap: space.s, paddingHorizontal: space.l },
});

export default ChipScroller;
