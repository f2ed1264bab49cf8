import { Text, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatDate } from '../../model/diary/format.js';
import { colors, space } from '../../styles/tokens.js';
import BarRow from './BarRow.jsx';
import { COLUMN_TEXT_SCALE, chart, useColumnsFit } from './chartLayout.js';

const HEIGHT = 72;
const WIDTH = 22;
// A recorded 0 keeps a sliver, so that it looks different from a day without a record.
const SLIVER = 2;

const Column = ({ day, scale, color }) => {
  const height = Math.max(SLIVER, (day.amount / scale) * HEIGHT);
  return (
    <View style={chart.column}>
      <Text maxFontSizeMultiplier={COLUMN_TEXT_SCALE} style={[chart.label, day.amount != null && chart.value]}>
        {day.short}
      </Text>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} rx={4} fill={colors.well} />
        {day.amount != null && <Rect y={HEIGHT - height} width={WIDTH} height={height} rx={4} fill={color} />}
      </Svg>
      <Text maxFontSizeMultiplier={COLUMN_TEXT_SCALE} style={chart.label}>
        {formatDate(day.date, 'EEE')}
        {day.flag}
      </Text>
    </View>
  );
};

/** A bar for each of `days`, spoken as one `summary`. */
const DailyBars = ({ summary, days, scale, color }) => {
  const inColumns = useColumnsFit();
  const row = ({ date, flag, value, amount }) => (
    <BarRow key={date} label={formatDate(date, 'EEE') + flag} {...{ value, amount, scale, color }} />
  );
  return (
    <View accessible role="img" aria-label={summary} style={inColumns ? chart.columns : { gap: space.xs }}>
      {days.map((day) => (inColumns ? <Column key={day.date} day={day} scale={scale} color={color} /> : row(day)))}
    </View>
  );
};

export default DailyBars;
