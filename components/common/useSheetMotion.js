import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion } from '../../viewmodel/common/appearance.js';

const SLIDE_MS = 200;
const CLOSING_DRAG = { points: 80, pointsPerSecond: 800 };

const slide = (drop, toValue) =>
  Animated.timing(drop, {
    toValue,
    duration: SLIDE_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  });

/**
 * `drop` is how far a sheet stands below its place, which `drag` changes, and `dim` how dark it makes the page.
 * `close()` slides it away and then calls `onClose`; it is `leaving` meanwhile.
 * A `locked` sheet stays.
 */
export const useSheetMotion = (onClose, locked) => {
  const reduced = useReducedMotion();
  const { height } = useWindowDimensions();
  const [drop] = useState(() => new Animated.Value(reduced ? 0 : height));
  const [leaving, setLeaving] = useState(false);
  useEffect(() => {
    if (!reduced) slide(drop, 0).start();
    return () => drop.stopAnimation();
  }, [drop, reduced]);
  const putBack = () => (reduced ? drop.setValue(0) : slide(drop, 0).start());
  const close = () => {
    if (locked) putBack();
    else if (reduced) onClose();
    else {
      setLeaving(true);
      slide(drop, height).start(({ finished }) => (finished ? onClose() : setLeaving(false)));
    }
  };
  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .enabled(!locked)
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => drop.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, finished) =>
      finished && (translationY > CLOSING_DRAG.points || velocityY > CLOSING_DRAG.pointsPerSecond)
        ? close()
        : putBack(),
    );
  return { drop, dim: drop.interpolate({ inputRange: [0, height], outputRange: [1, 0] }), drag, close, leaving };
};
