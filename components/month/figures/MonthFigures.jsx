import { t } from '@lingui/core/macro';
import { isRating } from '../../../model/diary/month/lenses.js';
import { ratingsByPart } from '../../../model/diary/month/lensFigures.js';
import { rhythmOf } from '../../../model/diary/month/rhythm.js';
import { partOfDayName } from '../../../viewmodel/language/vocabulary.js';
import { monthName, monthTitle } from '../../../viewmodel/month/calendarWords.js';
import { useMonthBefore } from '../../../viewmodel/month/month.js';
import { useWeekStart } from '../../../viewmodel/settings/settings.js';
import BelowFold from '../../common/BelowFold.jsx';
import Card from '../../common/Card.jsx';
import FigureRows from './FigureRows.jsx';
import LensCard from './LensCard.jsx';
import RhythmCard from './RhythmCard.jsx';
import TagsCard from './TagsCard.jsx';
import WeekdayCard from './WeekdayCard.jsx';

const partRows = (track, days) =>
  ratingsByPart(track, days).map((row) => ({ ...row, label: row.part ? partOfDayName(row.part) : t`No part of day` }));

/** The cards under the grid, which follow its lens. */
const MonthFigures = ({ view, lens, alone, onAlone, onFindTag }) => {
  const before = useMonthBefore(view.month);
  const weekStart = useWeekStart();
  const figures = view.daysSoFar.map((monthDay) => monthDay.figures);
  const days = view.daysSoFar.map((monthDay) => monthDay.day);
  const rhythm = lens === 'logged' && rhythmOf(figures, weekStart);
  return (
    <>
      <LensCard
        lens={lens}
        period={monthName(view.month, 'MMMM')}
        figures={figures}
        before={before && { name: monthTitle(before.month, 'MMMM'), figures: before.figures }}
      />
      {rhythm && (
        <BelowFold>
          <RhythmCard rhythm={rhythm} length={view.days.length} alone={alone} onAlone={onAlone} />
          <WeekdayCard rhythm={rhythm} alone={alone} />
        </BelowFold>
      )}
      {isRating(lens) && (
        <>
          {figures.some((day) => day[lens] != null) && (
            <Card title={t`By part of day`}>
              <FigureRows lens={lens} rows={partRows(lens, days)} />
            </Card>
          )}
          <TagsCard days={days} onFind={onFindTag} />
        </>
      )}
    </>
  );
};

export default MonthFigures;
