import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIRST_YEAR, LAST_YEAR, monthsOfYear, yearOf } from '../../../model/diary/calendar.js';
import { layout } from '../../../styles/shared.js';
import { monthTitle } from '../../../viewmodel/month/calendarWords.js';
import Chip from '../../common/Chip.jsx';
import Sheet from '../../common/Sheet.jsx';
import Stepper from '../../common/Stepper.jsx';

const YEARS_A_PAGE = 12;

const within = (year, first, last) => Math.min(Math.max(year, first), last);

/** The twelve months of a year. The year opens a page of years, which mostly lie before it, as a diary does. */
const MonthPicker = ({ month, onPick, onClose }) => {
  const [year, setYear] = useState(yearOf(month));
  const [firstYear, setFirstYear] = useState(null);
  const showYears = (first) => setFirstYear(within(first, FIRST_YEAR, LAST_YEAR - YEARS_A_PAGE + 1));
  const showMonths = (ofYear) => {
    setYear(within(ofYear, FIRST_YEAR, LAST_YEAR));
    setFirstYear(null);
  };
  const page =
    firstYear == null
      ? {
          unit: 'year',
          step: (step) => showMonths(year + step),
          toggle: { title: String(year), label: t`${year}, choose a year`, endIcon: 'chevron-down' },
          options: monthsOfYear(year).map((option) => ({
            title: monthTitle(option, 'MMM'),
            label: monthTitle(option),
            selected: option === month,
            onPress: () => onPick(option),
          })),
        }
      : {
          unit: 'years',
          step: (step) => showYears(firstYear + step * YEARS_A_PAGE),
          toggle: { title: `${firstYear}–${firstYear + YEARS_A_PAGE - 1}`, endIcon: 'chevron-up' },
          options: Array.from({ length: YEARS_A_PAGE }, (_, index) => ({
            title: String(firstYear + index),
            selected: firstYear + index === year,
            onPress: () => showMonths(firstYear + index),
          })),
        };
  const handleToggle = () => (firstYear == null ? showYears(year - YEARS_A_PAGE + 2) : showMonths(year));
  return (
    <Sheet title={t`Choose a month`} onClose={onClose}>
      <Stepper unit={page.unit} onStep={page.step}>
        <Chip {...page.toggle} onPress={handleToggle} />
      </Stepper>
      <View style={layout.wrap}>
        {page.options.map((option) => (
          <Chip key={option.title} {...option} style={styles.option} />
        ))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({ option: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 0 } });

export default MonthPicker;
