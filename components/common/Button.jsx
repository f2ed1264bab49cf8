import { createContext, use } from 'react';
import { Text } from 'react-native';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { BAR_TEXT_SCALE, TARGET, radius, space } from '../../styles/tokens.js';
import Touch from './Touch.jsx';

/** True within a header or footer, where a button's text grows less than the page's. */
export const InBar = createContext(false);

/** `kind` is primary, secondary or danger, all full width, or link, which is as wide as its words. */
const Button = ({ title, kind = 'primary', style, ...props }) => {
  const { colors, fontSize, type } = useTheme();
  const styles = useStyles();
  const maxScale = use(InBar) ? BAR_TEXT_SCALE : undefined;
  const isLink = kind === 'link';
  const color = { primary: colors.onFill, danger: colors.danger }[kind] ?? colors.action;
  return (
    <Touch style={[styles.button, styles[kind], style]} {...props}>
      <Text
        maxFontSizeMultiplier={maxScale}
        style={[
          isLink ? type.link : type.strong,
          type.centred,
          { color, fontSize: fontSize(isLink ? 15 : 16, maxScale) },
        ]}
      >
        {title}
      </Text>
    </Touch>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  button: { minHeight: 48, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.control, padding: space.s },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.actionTint },
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  link: { minHeight: TARGET, minWidth: TARGET, padding: 0 },
}));

export default Button;
