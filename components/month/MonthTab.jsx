import { useState } from 'react';
import { dayNumberOf } from '../../model/diary/calendar.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { useMonthView } from '../../viewmodel/month/month.js';
import BelowFold from '../common/BelowFold.jsx';
import GridCard from './calendar/GridCard.jsx';
import MonthGrid from './calendar/MonthGrid.jsx';
import DaySummarySheet from './DaySummarySheet.jsx';
import MonthFigures from './figures/MonthFigures.jsx';
import GridDots from './lenses/GridDots.jsx';
import LensCell from './lenses/LensCell.jsx';
import MonthKey from './MonthKey.jsx';

/** `alone` is the one category that the Logged lens shows, if there is one. */
const MonthTab = ({ month, lens, alone, viewedDate, onStep, onAlone, onOpen, onFindTag }) => {
  const view = useMonthView(month);
  const format = useFormat();
  const [heldDate, setHeldDate] = useState(null);
  const held = view.days.find((day) => day.date === heldDate);
  const handleOpen = (date) => {
    setHeldDate(null);
    onOpen(date);
  };
  const renderDay = (date) => (
    <LensCell
      monthDay={view.days[dayNumberOf(date) - 1]}
      lens={lens}
      alone={alone}
      format={format}
      viewed={date === viewedDate}
      onOpen={handleOpen}
      onHold={setHeldDate}
    />
  );
  return (
    <>
      <GridCard testID="month-swipe" onStep={onStep}>
        <MonthGrid month={view.month} renderDay={renderDay}>
          {lens === 'logged' && !alone && <GridDots view={view} />}
        </MonthGrid>
        <MonthKey view={view} lens={lens} alone={alone} onShowAll={() => onAlone(null)} />
      </GridCard>
      {!view.empty && view.daysSoFar.length > 0 && (
        <BelowFold>
          <MonthFigures view={view} lens={lens} alone={alone} onAlone={onAlone} onFindTag={onFindTag} />
        </BelowFold>
      )}
      {held && <DaySummarySheet monthDay={held} onOpen={handleOpen} onClose={() => setHeldDate(null)} />}
    </>
  );
};

export default MonthTab;
