import { Platform } from 'react-native';
import { makeStyles, useTheme } from '../../styles/theme.js';
import FieldFrame from './FieldFrame.jsx';
import FocusInput from './FocusInput.jsx';

// An iPhone scrolls the page to keep a multiline input above the keyboard only if the input does not scroll itself.
const GROWS = Platform.OS === 'ios';

/** `label` is always spoken; `caption` is what is shown above, or null for nothing. Use `inputMode` for numbers. */
const Field = ({ label, caption = label, problem, hint, style, inputStyle, ...props }) => {
  const { colors, surface, type } = useTheme();
  const styles = useStyles();
  return (
    <FieldFrame label={caption} problem={problem} hint={hint} style={style}>
      <FocusInput
        aria-label={label}
        autoComplete="off"
        scrollEnabled={props.multiline && GROWS ? false : undefined}
        placeholderTextColor={colors.muted}
        style={[surface.input, type.input, props.multiline && styles.multiline, problem && styles.invalid, inputStyle]}
        {...props}
      />
    </FieldFrame>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  multiline: { minHeight: 76, maxHeight: GROWS ? undefined : 180, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));

export default Field;
