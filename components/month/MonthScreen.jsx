import { useCallback, useRef, useState } from 'react';
import { monthOf, shiftMonth } from '../../model/diary/calendar.js';
import { layout } from '../../styles/shared.js';
import { scrollPage } from '../../viewmodel/common/appearance.js';
import { chooseLens, useMonthLens, useMonthView } from '../../viewmodel/month/month.js';
import { useToday } from '../../viewmodel/common/today.js';
import BelowFold from '../common/BelowFold.jsx';
import Button from '../common/Button.jsx';
import Page from '../common/Page.jsx';
import Swipe from '../common/Swipe.jsx';
import DaySummarySheet from './DaySummarySheet.jsx';
import LensChips from './LensChips.jsx';
import MonthGrid from './MonthGrid.jsx';
import MonthHeader from './MonthHeader.jsx';
import MonthKey from './MonthKey.jsx';
import RhythmCard from './RhythmCard.jsx';
import WeekdayCard from './WeekdayCard.jsx';

/** `date` is the day being viewed. Browsing to another month lasts until the screen is given a date again. */
const MonthScreen = ({ navigation, route }) => {
  const today = useToday();
  const { params } = route;
  const date = params?.date ?? today;
  // Not a param, since a change of those draws every navigator again.
  const [browsed, setBrowsed] = useState(null);
  const month = browsed && browsed.params === params ? browsed.month : monthOf(date);
  const view = useMonthView(month);
  const lens = useMonthLens();
  const [alone, setAlone] = useState(null);
  const [heldDate, setHeldDate] = useState(null);
  const scrollRef = useRef(null);
  const held = view.days.find((day) => day.date === heldDate);

  const handleShow = (next) => setBrowsed({ params, month: next });
  const handleStep = (months) => handleShow(shiftMonth(month, months));
  const handleToday = () => navigation.setParams({ date: today });
  const handleLens = (chosen) => {
    setAlone(null);
    chooseLens(chosen);
  };
  const handleOpen = useCallback(
    (opened) => {
      setHeldDate(null);
      navigation.setParams({ date: opened });
      navigation.push('Day', { date: opened });
    },
    [navigation],
  );
  const handleAlone = useCallback((category) => {
    setAlone(category);
    // The grid is what changes, and on most phones it has scrolled out of sight.
    if (category) scrollPage(scrollRef, 0);
  }, []);

  return (
    <Page title="Month" scrollRef={scrollRef} action={<Button kind="link" title="Today" onPress={handleToday} />}>
      <Swipe testID="month-swipe" onStep={handleStep} style={layout.stack}>
        <MonthHeader month={view.month} onStep={handleStep} onShow={handleShow}>
          <LensChips lens={alone ? null : lens} onChange={handleLens} />
        </MonthHeader>
        <MonthGrid
          view={view}
          lens={alone ? 'logged' : lens}
          alone={alone}
          viewedDate={date}
          onOpen={handleOpen}
          onHold={setHeldDate}
        >
          <MonthKey view={view} lens={lens} alone={alone} onShowAll={() => setAlone(null)} />
        </MonthGrid>
      </Swipe>
      {view.rhythm && (
        <BelowFold>
          <RhythmCard rhythm={view.rhythm} length={view.days.length} alone={alone} onAlone={handleAlone} />
          <WeekdayCard rhythm={view.rhythm} alone={alone} />
        </BelowFold>
      )}
      {held && <DaySummarySheet monthDay={held} onOpen={handleOpen} onClose={() => setHeldDate(null)} />}
    </Page>
  );
};

export default MonthScreen;
