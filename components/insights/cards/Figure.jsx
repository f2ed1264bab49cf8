import { Text, View } from 'react-native';
import { useTheme } from '../../../styles/theme.js';
import { spoken } from '../measureWords.js';

/** A headline figure. `name` is spoken, and `caption` is shown where the card's title does not say enough. */
const Figure = ({ name, caption, value, detail, style }) => {
  const { type } = useTheme();
  return (
    <View accessible role="group" aria-label={spoken(name, value, detail)} style={style}>
      {caption ? <Text style={type.muted}>{caption}</Text> : null}
      <Text style={type.figure}>{value}</Text>
      {detail ? <Text style={type.muted}>{detail}</Text> : null}
    </View>
  );
};

export default Figure;
