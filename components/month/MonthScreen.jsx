import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthOf, shiftMonth, yearOf } from '../../model/diary/calendar.js';
import { periodOfMonth, periodOfYear } from '../../model/diary/periods.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { scrollPage } from '../../viewmodel/common/appearance.js';
import { useToday } from '../../viewmodel/common/today.js';
import { chooseLens, useLens } from '../../viewmodel/month/lens.js';
import BelowFold from '../common/BelowFold.jsx';
import Button from '../common/Button.jsx';
import IconButton from '../common/IconButton.jsx';
import Page from '../common/Page.jsx';
import Segments from '../common/Segments.jsx';
import MonthStepper from './calendar/MonthStepper.jsx';
import PeriodStepper, { PeriodName } from './calendar/PeriodStepper.jsx';
import LensChips from './lenses/LensChips.jsx';
import MonthTab from './MonthTab.jsx';
import YearTab from './year/YearTab.jsx';

const MONTHS_A_STEP = { month: 1, year: 12 };

/** `date` is the day being viewed. Browsing to another month lasts until the screen is given a date again. */
const MonthScreen = ({ navigation, route }) => {
  const { colors } = useTheme();
  const today = useToday();
  const { params } = route;
  const date = params?.date ?? today;
  // Not a param, since a change of those draws every navigator again.
  const [browsed, setBrowsed] = useState(null);
  const { month, tab } = browsed && browsed.params === params ? browsed : { month: monthOf(date), tab: 'month' };
  const lens = useLens();
  const [alone, setAlone] = useState(null);
  const scrollRef = useRef(null);
  const tabs = { month: t`Month`, year: t`Year` };

  const browse = (change) => setBrowsed({ params, month, tab, ...change });
  const handleStep = (steps) => browse({ month: shiftMonth(month, steps * MONTHS_A_STEP[tab]) });
  const handleLens = (chosen) => {
    setAlone(null);
    chooseLens(chosen);
  };
  const handleAlone = (category) => {
    setAlone(category);
    // The grid is what changes, and on most phones it has scrolled out of sight.
    if (category) scrollPage(scrollRef, 0);
  };
  const handleOpenDay = (opened) => {
    navigation.setParams({ date: opened });
    navigation.push('Day', { date: opened });
  };
  // A step from last December to this year ends on a month that is still to come.
  const monthInView =
    tab === 'year' && yearOf(month) === yearOf(monthOf(today)) && month > today ? monthOf(today) : month;
  const showTab = (chosen, shown = monthInView) => {
    browse({ month: shown, tab: chosen });
    scrollPage(scrollRef, 0);
  };
  const handleOpenMonth = (opened) => showTab('month', opened);
  const handleFind = (tag) => navigation.push('FindDays', { month: monthInView, tag });
  const handleExport = () =>
    navigation.push('Spreadsheet', { period: tab === 'month' ? periodOfMonth(month) : periodOfYear(yearOf(month)) });

  return (
    <Page
      title={tabs[tab]}
      scrollRef={scrollRef}
      header={<Segments inBar options={tabs} value={tab} onChange={(chosen) => showTab(chosen)} />}
      action={<IconButton icon="search" label={t`Find days`} color={colors.action} onPress={() => handleFind()} />}
    >
      <View style={styles.controls}>
        {tab === 'month' ? (
          <MonthStepper
            month={month}
            onShow={(shown) => browse({ month: shown })}
            onToday={() => navigation.setParams({ date: today })}
          />
        ) : (
          <PeriodStepper unit="year" onStep={handleStep} onToday={() => browse({ month: monthOf(today) })}>
            <PeriodName>{yearOf(month)}</PeriodName>
          </PeriodStepper>
        )}
        <LensChips lens={lens} onChange={handleLens} />
      </View>
      {tab === 'month' ? (
        <MonthTab
          month={month}
          lens={lens}
          alone={lens === 'logged' ? alone : null}
          viewedDate={date}
          onStep={handleStep}
          onAlone={handleAlone}
          onOpen={handleOpenDay}
          onFindTag={handleFind}
        />
      ) : (
        <YearTab year={yearOf(month)} lens={lens} onStep={handleStep} onOpen={handleOpenMonth} />
      )}
      <BelowFold>
        <Button
          title={tab === 'month' ? t`Export this month` : t`Export this year`}
          kind="secondary"
          onPress={handleExport}
        />
      </BelowFold>
    </Page>
  );
};

const styles = StyleSheet.create({ controls: { marginTop: -space.s, gap: space.xs } });

export default MonthScreen;
