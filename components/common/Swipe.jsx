import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SWIPE_POINTS = 50;

/** Calls `onStep(-1)` for a swipe to the right and `onStep(1)` for one to the left. Offer arrows too. */
const Swipe = ({ testID, onStep, style, children }) => {
  const pan = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-15, 15])
    .onEnd(({ translationX }, finished) => {
      if (finished && Math.abs(translationX) >= SWIPE_POINTS) onStep(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
};

export default Swipe;
