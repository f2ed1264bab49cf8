import { use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { SheetShown } from './SheetModal.jsx';
import { useSumKeys } from './SumKeys.jsx';

// Android's dialog takes the window's focus just after it shows, and opens no keyboard before that.
const WINDOW_FOCUS_MS = 100;

const ON_PHONE = Platform.OS !== 'web';

/**
 * A TextInput whose `selectTextOnFocus` and `autoFocus` hold on phones. Left to themselves, iOS does not select on a
 * tap, and Android selects at the next layout, which may come after a keystroke. A number gets SumKeys.
 */
const FocusInput = ({ ref, selectTextOnFocus, autoFocus, onFocus, onBlur, ...props }) => {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);
  const sheetShown = use(SheetShown);
  const focusesLate = Boolean(autoFocus) && Platform.OS === 'android' && sheetShown != null;
  useEffect(() => {
    if (!focusesLate || !sheetShown) return undefined;
    const timer = setTimeout(() => input.current.focus(), WINDOW_FOCUS_MS);
    return () => clearTimeout(timer);
  }, [focusesLate, sheetShown]);
  const [summing, setSumming] = useState(false);
  const { inputMode, value: text, onChangeText } = props;
  const whole = inputMode === 'numeric';
  useSumKeys(input, { active: summing, text, whole, onChangeText });
  const handleBlur = (event) => {
    setSumming(false);
    onBlur?.(event);
  };
  const handleFocus = (event) => {
    setSumming(whole || inputMode === 'decimal');
    if (selectTextOnFocus && ON_PHONE) input.current.setSelection(0, text.length);
    onFocus?.(event);
  };
  return (
    <TextInput
      {...props}
      ref={input}
      autoFocus={autoFocus && !focusesLate}
      selectTextOnFocus={selectTextOnFocus && !ON_PHONE}
      onFocus={handleFocus}
      onBlur={handleBlur}
    />
  );
};

export default FocusInput;
