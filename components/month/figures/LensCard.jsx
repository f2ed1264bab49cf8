import { plural, t } from '@lingui/core/macro';
import { StyleSheet, Text, View } from 'react-native';
import { figuresByWeekday, lensFigure } from '../../../model/diary/month/lensFigures.js';
import { layout } from '../../../styles/shared.js';
import { useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { weekdayName } from '../../../viewmodel/month/calendarWords.js';
import { figureBasis, figureTitle } from '../../../viewmodel/month/figureWords.js';
import { valueText } from '../../../viewmodel/month/lensWords.js';
import { useWeekStart } from '../../../viewmodel/settings/settings.js';
import Card from '../../common/Card.jsx';
import GradeMixBar from '../../common/GradeMixBar.jsx';
import FigureRows, { FigureRow } from './FigureRows.jsx';
import WeekdayBars from './WeekdayBars.jsx';

const ByWeekday = ({ lens, figures, format }) => {
  const { largeText, surface, type } = useTheme();
  const rows = figuresByWeekday(lens, figures, format, useWeekStart()).map((row) => ({
    ...row,
    label: weekdayName(row.weekday),
  }));
  const Chart = largeText || lens === 'grades' ? FigureRows : WeekdayBars;
  return (
    <View style={[surface.divided, styles.weekdays]}>
      <Text role="heading" aria-level={3} style={type.muted}>
        {lens === 'grades' ? t`By weekday` : t`Average by weekday`}
      </Text>
      <Chart lens={lens} rows={rows} />
    </View>
  );
};

const headline = (lens, { value }, figures, format) =>
  lens === 'calories' && value != null
    ? format.energyOf({ kcal: value, kcalEstimated: figures.some((day) => day.kcalEstimated) })
    : valueText(lens, value, format);

const partialNote = (count) =>
  plural(count, {
    one: '# day has a partial meal, and counts with what is known.',
    other: '# days have a partial meal, and count with what is known.',
  });

/** What the `figures` of a month's or a year's days come to in a lens, beside the period `before`: `{ name, figures }`. */
const LensCard = ({ lens, period, figures, before }) => {
  const { type } = useTheme();
  const format = useFormat();
  const whole = lensFigure(lens, figures, format);
  const earlier = lensFigure(lens, before?.figures ?? [], format);
  const isMix = lens === 'grades';
  const partialDays = lens === 'calories' ? figures.filter((day) => day.kcalIsPartial).length : 0;
  const earlierText = !isMix && earlier.value != null && `${before.name}: ${valueText(lens, earlier.value, format)}`;
  return (
    <Card>
      <View testID="lens-figure">
        <View style={layout.spread}>
          <Text role="heading" aria-level={2} style={[type.strong, layout.shrink]}>
            {figureTitle(lens, period)}
          </Text>
          {!isMix && <Text style={[type.figure, layout.shrink]}>{headline(lens, whole, figures, format)}</Text>}
        </View>
        <View style={layout.spread}>
          <Text style={[type.muted, layout.shrink]}>{figureBasis(lens, whole)}</Text>
          {earlierText && <Text style={[type.muted, layout.shrink]}>{earlierText}</Text>}
        </View>
      </View>
      {isMix && whole.value && <GradeMixBar mix={whole.value} />}
      {isMix && earlier.value && <FigureRow lens={lens} label={before.name} figure={earlier} />}
      {lens !== 'logged' && whole.value != null && <ByWeekday lens={lens} figures={figures} format={format} />}
      {partialDays > 0 && <Text style={type.muted}>{partialNote(partialDays)}</Text>}
    </Card>
  );
};

const styles = StyleSheet.create({ weekdays: { paddingTop: space.m, gap: space.s } });

export default LensCard;
