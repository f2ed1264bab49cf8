import { Text, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatDate } from '../../model/basics/format.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import BarRow from './BarRow.jsx';
import { COLUMN_TEXT_SCALE, useChart, useColumns } from './chartLayout.js';

const HEIGHT = 72;
const WIDTH = 22;
// A recorded 0 keeps a sliver, so that it looks different from a day without a record.
const SLIVER = 2;

const dayLabel = ({ date, flag }) => formatDate(date, 'EEE') + flag;

const Column = ({ day, scale, mark, color }) => {
  const { colors } = useTheme();
  const chart = useChart();
  const height = Math.max(SLIVER, (day.amount / scale) * HEIGHT);
  return (
    <View style={chart.column}>
      <Text maxFontSizeMultiplier={COLUMN_TEXT_SCALE} style={[chart.label, day.amount != null && chart.value]}>
        {day.short}
      </Text>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} rx={4} fill={colors.well} />
        {day.amount != null && <Rect y={HEIGHT - height} width={WIDTH} height={height} rx={4} fill={color} />}
        {mark != null && <Rect y={HEIGHT * (1 - mark / scale)} width={WIDTH} height={2} fill={colors.text} />}
      </Svg>
      <Text maxFontSizeMultiplier={COLUMN_TEXT_SCALE} style={chart.label}>
        {dayLabel(day)}
      </Text>
    </View>
  );
};

/** A bar for each of `days`, spoken as one `summary`. `mark` draws a line at a reference, and `note` explains flags. */
const DailyBars = ({ caption, summary, days, scale, mark, note, category }) => {
  const { categoryColors, type } = useTheme();
  const columns = useColumns();
  const drawing = { scale, mark, color: categoryColors[category] };
  // Keyed by place, so that another week reuses the views.
  const bar = (day, place) =>
    columns ? (
      <Column key={place} day={day} {...drawing} />
    ) : (
      <BarRow key={place} label={dayLabel(day)} value={day.value} amount={day.amount} {...drawing} />
    );
  return (
    <>
      {caption ? <Text style={type.muted}>{caption}</Text> : null}
      <View accessible role="img" aria-label={summary} style={columns ?? { gap: space.xs }}>
        {days.map(bar)}
      </View>
      {note ? <Text style={type.muted}>{note}</Text> : null}
    </>
  );
};

export default DailyBars;
