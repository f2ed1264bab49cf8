import { StyleSheet, Text, View } from 'react-native';
import { layout, type } from '../../styles/shared.js';
import { colors, space } from '../../styles/tokens.js';
import Icon from './Icon.jsx';
import Touch from './Touch.jsx';

/** A row of a list card. `start` and `end` are inside the tap target; `action` is a control of its own beside it. */
const ListRow = ({ title, detail, start, end, action, divided = false, onPress, ...props }) => {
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
  const style = [styles.row, action ? layout.fill : divided && layout.divided];
  const row = onPress ? (
    <Touch style={style} onPress={onPress} {...props}>
      {content}
    </Touch>
  ) : (
    <View style={style}>{content}</View>
  );
  return action ? (
    <View style={[layout.row, divided && layout.divided]}>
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
