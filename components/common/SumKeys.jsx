import { t } from '@lingui/core/macro';
import { createContext, use, useEffect, useRef, useState } from 'react';
import { Platform, Text, View } from 'react-native';
import { fieldText, isSum, readNumber, withSign } from '../../model/basics/numbers.js';
import { makeStyles } from '../../styles/theme.js';
import { BAR_TEXT_SCALE, TARGET, radius, space } from '../../styles/tokens.js';
import Touch from './Touch.jsx';

const OfferKeys = createContext(null);

// A browser would move the focus to the key, and so close the keypad.
const KEEPS_FOCUS = Platform.OS === 'web' ? { onMouseDown: (event) => event.preventDefault() } : {};

// A browser takes the focus away as a tap begins. Were the keys to go then, the page would shift under the finger.
const TAP_MS = 400;
const afterTap = Platform.OS === 'web' ? (action) => setTimeout(action, TAP_MS) : (action) => action();

const KeyBar = ({ text, whole, onSign }) => {
  const styles = useStyles();
  const signs = { '+': t`Plus`, '−': t`Minus`, '×': t({ message: 'Times', context: 'sum' }), '÷': t`Divided by` };
  const { value } = readNumber(text, { whole });
  return (
    <View role="toolbar" aria-label={t`Signs for a sum`} style={styles.bar} {...KEEPS_FOCUS}>
      {Object.entries(signs).map(([sign, label]) => (
        <Touch key={sign} repeats tabIndex={-1} label={label} onPress={() => onSign(sign)} style={styles.key}>
          <Text maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.sign}>
            {sign}
          </Text>
        </Touch>
      ))}
      <Text aria-live="polite" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.result}>
        {isSum(text) && value != null ? `= ${fieldText(value)}` : ''}
      </Text>
    </View>
  );
};

/** A phone's number pad has no signs, so they show under `children` while a number field among them has the focus. */
const SumKeys = ({ children }) => {
  const [field, setField] = useState(null);
  return (
    <OfferKeys value={setField}>
      {children}
      {field && <KeyBar {...field} />}
    </OfferKeys>
  );
};

/** Lets the keys type into `input` while it is `active`. */
export const useSumKeys = (input, { active, text, whole, onChangeText }) => {
  const offer = use(OfferKeys);
  const signed = useRef(null);
  useEffect(() => {
    if (!active || !offer) return undefined;
    // Or a phone would keep the number selected, and the next digit would replace it.
    if (signed.current === text && Platform.OS !== 'web') input.current.setSelection(text.length, text.length);
    signed.current = null;
    const onSign = (sign) => {
      signed.current = withSign(text, sign);
      onChangeText(signed.current);
    };
    const field = { text, whole, onSign };
    offer(field);
    return () => afterTap(() => offer((offered) => (offered === field ? null : offered)));
  }, [input, offer, active, text, whole, onChangeText]);
};

const useStyles = makeStyles(({ colors, fontSize }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  key: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  sign: { fontSize: fontSize(22, BAR_TEXT_SCALE), color: colors.text },
  result: {
    flex: 1,
    fontSize: fontSize(17, BAR_TEXT_SCALE),
    fontWeight: '600',
    textAlign: 'right',
    color: colors.text,
  },
}));

export default SumKeys;
