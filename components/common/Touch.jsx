import { useLayoutEffect, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { selectedProps } from './selectedProps';

const DOUBLE_TAP_MS = 350;

// Shared, because the first tap may move the rows, and the second then lands on another control.
let lastOnceAt = -Infinity;

const isSecondTap = () => {
  const now = performance.now();
  if (Math.abs(now - lastOnceAt) < DOUBLE_TAP_MS) return true;
  lastOnceAt = now;
  return false;
};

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
 * Under every control. While a promise from `onPress` is pending, further taps are ignored;
 * `once` also ignores the second half of a double tap, for controls that add an entry and stay on screen.
 */
const Touch = ({ label, selected, once = false, disabled = false, onPress, onLongPress, style, ...props }) => {
  const busy = useRef(false);
  // Lists make new handlers whenever they are drawn, which is no reason to draw each control again.
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { onPress, onLongPress };
  });
  const handlePress = () =>
    busy.current || (once && isSecondTap()) ? undefined : stayBusyDuring(busy, latest.current.onPress);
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
