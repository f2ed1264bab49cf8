import { useLayoutEffect, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { isSecondTap } from './doubleTap.js';
import { selectedProps } from './selectedProps';

const stayBusyDuring = async (busy, onPress) => {
  const outcome = onPress();
  busy.current = typeof outcome?.then === 'function';
  try {
    await outcome;
  } finally {
    busy.current = false;
  }
};

/**
 * Under every control. A double tap acts once, and so do taps while a promise from `onPress` is pending,
 * unless the control `repeats`.
 */
const Touch = ({ label, selected, repeats = false, disabled = false, onPress, onLongPress, style, ...props }) => {
  const busy = useRef(false);
  // Lists make new handlers whenever they are drawn, which is no reason to draw each control again.
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { onPress, onLongPress };
  });
  const handlePress = (event) =>
    (busy.current && !repeats) || isSecondTap(event, repeats)
      ? undefined
      : stayBusyDuring(busy, latest.current.onPress);
  const handleLongPress = () => latest.current.onLongPress();
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...(selected === undefined ? {} : selectedProps(selected))}
      disabled={disabled}
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });

export default Touch;
