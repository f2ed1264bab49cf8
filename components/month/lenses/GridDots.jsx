import { dayNumberOf, monthGrid } from '../../../model/diary/calendar.js';
import { LENSES } from '../../../model/diary/month/lenses.js';
import { useWeekStart } from '../../../viewmodel/settings/settings.js';
import Backdrop from '../calendar/Backdrop.jsx';
import { useGridWidth } from '../calendar/GridCard.jsx';
import { CELL, GRID_HEIGHT } from '../calendar/gridLayout.js';
import { DotPaths } from './Dots.jsx';

// Close under the number in rows of any height, so that dots are never taken for those of the date below.
const BELOW_TOP = CELL.inset + CELL.number + 11;

/** The Logged lens, drawn behind a month's cells, which speak for it. */
const GridDots = ({ view }) => {
  const width = useGridWidth();
  const weeks = monthGrid(view.month, useWeekStart());
  const days = weeks
    .flatMap((week, row) =>
      week.map((date, column) => ({
        x: ((column + 0.5) * width) / week.length,
        y: (row * GRID_HEIGHT) / weeks.length + BELOW_TOP,
        logged: date && LENSES.logged.read(view.days[dayNumberOf(date) - 1].figures),
      })),
    )
    .filter((day) => day.logged);
  return (
    <Backdrop testID="grid-dots" width={width} height={GRID_HEIGHT}>
      <DotPaths days={days} />
    </Backdrop>
  );
};

export default GridDots;
