import { Children } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';

/** Two fields side by side, or one above the other where the text is large. */
const FieldPair = ({ children }) => {
  const { largeText } = useTheme();
  return (
    <View style={{ flexDirection: largeText ? 'column' : 'row', gap: space.s }}>
      {Children.map(children, (field) => (
        <View style={!largeText && layout.fill}>{field}</View>
      ))}
    </View>
  );
};

export default FieldPair;
