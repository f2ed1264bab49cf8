import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { selectedProps } from './selectedProps';

const DOUBLE_TAP_MS = 350;

/**
 * Under every control. While a promise from `onPress` is pending, further taps are ignored;
 * `once` also ignores the second half of a double tap, for controls that add an entry and stay on screen.
 */
const Touch = ({ label, selected, once = false, disabled = false, onPress, style, ...props }) => {
  const last = useRef({ busy: false, at: 0 });
  const handlePress = async () => {
    if (last.current.busy || (once && Math.abs(Date.now() - last.current.at) < DOUBLE_TAP_MS)) return;
    const outcome = onPress();
    last.current = { busy: typeof outcome?.then === 'function', at: Date.now() };
    try {
      await outcome;
    } finally {
      last.current.busy = false;
    }
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...(selected === undefined ? {} : selectedProps(selected))}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });

export default Touch;
