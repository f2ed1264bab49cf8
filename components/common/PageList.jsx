import { FlatList, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { space } from '../../styles/tokens.js';

// A list measures its rows with their separators, but not a `gap`, which would make it jump as rows come and go.
const Separator = () => <View style={styles.separator} />;

// A browser measures the rows of a hidden screen as nothing, and the list would lose its place.
const Cell = ({ onLayout, onFocusCapture, children }) => (
  <View onFocusCapture={onFocusCapture} onLayout={(event) => event.nativeEvent.layout.width > 0 && onLayout(event)}>
    {children}
  </View>
);

/** The content of a Page with `scroll={false}`. It draws in small batches, so that a tap never waits long. */
const PageList = (props) => (
  <FlatList
    style={styles.list}
    contentContainerStyle={layout.page}
    ListHeaderComponentStyle={styles.header}
    CellRendererComponent={Cell}
    ItemSeparatorComponent={Separator}
    keyboardShouldPersistTaps="handled"
    maxToRenderPerBatch={4}
    windowSize={5}
    {...props}
  />
);

const styles = StyleSheet.create({
  // A browser would hold the list's foot in sight as rows are added above it, and so run through every page.
  list: { overflowAnchor: 'none' },
  header: { marginBottom: space.m },
  separator: { height: space.m },
});

export default PageList;
