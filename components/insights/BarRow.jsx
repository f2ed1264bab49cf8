import { Text, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { spoken } from './measureWords.js';

const BAR = { y: 2, height: 10, rx: 4 };

/**
 * A named bar of `amount` out of `scale`, blank when the amount is unknown. `mark` draws a line at a reference, and
 * `said` is spoken where `value` alone does not describe the bar. Without a `scale` there are only the words.
 */
const BarRow = ({ label, value, amount, scale, mark, color, said = value }) => {
  const { colors, type } = useTheme();
  const along = (part) => `${(part / scale) * 100}%`;
  return (
    <View accessible role="img" aria-label={spoken(label, said)} style={{ gap: space.xs / 2 }}>
      <View style={layout.spread}>
        <Text style={[type.muted, layout.shrink, { color: colors.text }]}>{label}</Text>
        <Text style={[type.muted, layout.shrink]}>{value}</Text>
      </View>
      {scale != null && (
        <Svg width="100%" height={14}>
          <Rect {...BAR} width="100%" fill={colors.well} />
          {amount > 0 && <Rect {...BAR} width={along(amount)} fill={color} />}
          {mark != null && <Rect x={along(mark)} width={2} height={14} fill={colors.text} />}
        </Svg>
      )}
    </View>
  );
};

export default BarRow;
