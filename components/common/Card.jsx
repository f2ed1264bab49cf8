import { StyleSheet, Text, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';

/** `list` is for rows that bring their own padding and dividers. `action` stands beside the title. */
const Card = ({ title, action, list = false, style, children }) => {
  const { surface, type } = useTheme();
  return (
    <View style={[surface.card, list ? styles.list : styles.padded, style]}>
      {title && (
        <View style={[layout.spread, list && !action && styles.listTitle, action && !list && styles.withAction]}>
          <Text role="heading" aria-level={2} style={[type.strong, layout.shrink]}>
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  padded: { padding: space.l, gap: space.m },
  list: { paddingHorizontal: space.l, paddingVertical: space.xs },
  listTitle: { paddingVertical: space.m },
  withAction: { minHeight: 44, marginVertical: -space.m },
});

export default Card;
