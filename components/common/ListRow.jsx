import { Text, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import Icon from './Icon.jsx';
import Touch from './Touch.jsx';

/** A row of a list card. `start` and `end` are inside the tap target; `action` is a control of its own beside it. */
const ListRow = ({ title, detail, start, end, action, divided = false, onPress, ...props }) => {
  const { colors, hugeText, surface, type } = useTheme();
  const styles = useStyles();
  const content = (
    <>
      {!hugeText && start}
      <View style={hugeText ? styles.wholeWidth : layout.fill}>
        <Text style={type.strong}>{title}</Text>
        {detail ? <Text style={type.muted}>{detail}</Text> : null}
      </View>
      {hugeText && start}
      {end ?? (onPress && !action && <Icon name="chevron-forward" size={18} color={colors.muted} />)}
    </>
  );
  const style = [styles.row, action ? !hugeText && layout.fill : divided && surface.divided];
  const row = onPress ? (
    <Touch style={style} onPress={onPress} {...props}>
      {content}
    </Touch>
  ) : (
    <View style={style}>{content}</View>
  );
  return action ? (
    <View style={[!hugeText && layout.row, divided && surface.divided]}>
      {row}
      {hugeText ? <View style={styles.actionBelow}>{action}</View> : action}
    </View>
  ) : (
    row
  );
};

const useStyles = makeStyles(({ hugeText }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: hugeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    gap: space.m,
    minHeight: 52,
    paddingVertical: space.s,
  },
  wholeWidth: { width: '100%' },
  actionBelow: { alignItems: 'flex-end' },
}));

export default ListRow;
