import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** A drawing behind the controls of a grid, which take its taps and speak for it. */
const Backdrop = ({ testID, width, height, children }) => (
  <View aria-hidden style={styles.behind}>
    <Svg testID={testID} width="100%" height={height} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
      {children}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  behind: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});

export default Backdrop;
