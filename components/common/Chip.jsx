import { Text } from 'react-native';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { TARGET, radius, space } from '../../styles/tokens.js';
import Icon from './Icon.jsx';
import Touch from './Touch.jsx';

const Chip = ({ title, detail, icon, iconColor, endIcon, selected, lines, style, ...props }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const ink = selected ? colors.onFill : colors.text;
  // One child, which stays the same object when only the handlers change.
  const face = (
    <>
      {icon && <Icon name={icon} size={16} color={selected ? ink : (iconColor ?? ink)} />}
      <Text style={[styles.title, selected && styles.selectedTitle]} numberOfLines={lines}>
        {title}
      </Text>
      {detail && (
        <Text style={[styles.detail, selected && styles.selectedTitle]} numberOfLines={lines}>
          {detail}
        </Text>
      )}
      {endIcon && <Icon name={endIcon} size={16} color={ink} />}
    </>
  );
  return (
    <Touch selected={selected} style={[styles.chip, selected && styles.selected, style]} {...props}>
      {face}
    </Touch>
  );
};

const useStyles = makeStyles(({ colors, fontSize }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.active, borderColor: colors.active },
  title: { fontSize: fontSize(15), flexShrink: 1, color: colors.text },
  detail: { flexShrink: 0, maxWidth: '55%', fontSize: fontSize(14), color: colors.muted },
  selectedTitle: { color: colors.onFill },
}));

export default Chip;
