import { StyleSheet, Text, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import Icon from './Icon.jsx';
import Touch from './Touch.jsx';

/** A row of a list card. `start` and `end` are inside the tap target; `action` is a control of its own beside it. */
const ListRow = ({ title, detail, start, end, action, divided = false, onPress, ...props }) => {
  const { colors, surface, type } = useTheme();
  const content = (
    <>
      {start}
      <View style={layout.fill}>
        <Text style={type.strong}>{title}</Text>
        {detail ? <Text style={type.muted}>{detail}</Text> : null}
      </View>
      {end ?? (onPress && !action && <Icon name="chevron-forward" size={18} color={colors.muted} />)}
    </>
  );
  const style = [styles.row, action ? layout.fill : divided && surface.divided];
  const row = onPress ? (
    <Touch style={style} onPress={onPress} {...props}>
      {content}
    </Touch>
  ) : (
    <View style={style}>{content}</View>
  );
  return action ? (
    <View style={[layout.row, divided && surface.divided]}>
      {row}
      {action}
    </View>
  ) : (
    row
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: 52, paddingVertical: space.s },
});

export default ListRow;
