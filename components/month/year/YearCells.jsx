import { Path } from 'react-native-svg';
import { datesOfMonth } from '../../../model/diary/calendar.js';
import { LENSES } from '../../../model/diary/month/lenses.js';
import { sumKnown } from '../../../model/nutrition/totals.js';
import { useTheme } from '../../../styles/theme.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { useToday } from '../../../viewmodel/common/today.js';
import Backdrop from '../calendar/Backdrop.jsx';
import { DotPaths } from '../lenses/Dots.jsx';
import { dayLook } from '../lenses/shades.js';
import { DAYS_HEIGHT, FOOT, HEAD, ROW, YEAR_HEIGHT } from './yearLayout.js';

const GAP = 2;
const HEIGHT = ROW - GAP;
const CORNER = 3;
// Stripes need a wider gap, or one day's run into the next month's.
const STRIPE_INSET = 1.5;

const corner = (right, down) => `a${CORNER} ${CORNER} 0 0 1 ${right * CORNER} ${down * CORNER}`;
const CORNERS = [corner(1, 1), corner(-1, 1), corner(-1, -1), corner(1, -1)];

const cellPath = ({ x, y, width }) => {
  const [across, down] = [width - 2 * CORNER, HEIGHT - 2 * CORNER];
  const sides = [`h${across}`, `v${down}`, `h${-across}`, `v${-down}`];
  return `M ${x + CORNER} ${y}${sides.map((side, index) => side + CORNERS[index]).join('')}z`;
};

const stripes = ({ x, y, width }, mix, gradeColors) => {
  const perFood = (width - 2 * STRIPE_INSET) / sumKnown(Object.values(mix));
  const edge = (foods) => Math.round((x + STRIPE_INSET + foods * perFood) * 10) / 10;
  const shapes = [];
  let before = 0;
  for (const [grade, count] of Object.entries(mix)) {
    const [left, right] = [edge(before), edge(before + count)];
    if (count > 0) shapes.push([gradeColors[grade].fill, `M${left} ${y}H${right}v${HEIGHT}H${left}z`]);
    before += count;
  }
  return shapes;
};

/** `[colour, path]` for all that a lens fills: the cells of `days`, and for Grades the `feet` of the months too. */
const shapesOf = (lens, days, feet, theme, format) => {
  if (lens === 'logged') return days.map((day) => [theme.colors.well, cellPath(day)]);
  if (lens !== 'grades') return days.map((day) => [dayLook(theme, lens, day.figures, format).fill, cellPath(day)]);
  return [
    ...days.flatMap((day) => stripes(day, LENSES.grades.read(day.figures), theme.gradeColors)),
    ...feet.flatMap((foot) => (foot.value ? stripes(foot, foot.value, theme.gradeColors) : [])),
  ];
};

const joinByColour = (shapes) => {
  const paths = {};
  for (const [color, path] of shapes) paths[color] = (paths[color] ?? '') + path;
  return Object.entries(paths);
};

const dotsOf = ({ x, y, width, figures }) => ({ x: x + width / 2, y: y + HEIGHT / 2, logged: figures.logged });

/** A year's days as one path a colour, since a view a day would be 365 views. A day with no value is an outline. */
const YearCells = ({ months, lens, width }) => {
  const theme = useTheme();
  const format = useFormat();
  const today = useToday();
  const pitch = Math.round(width / months.length);
  const box = (column, y) => ({ x: column * pitch + GAP / 2, y: y + GAP / 2, width: pitch - GAP });
  const cells = months.flatMap(({ month, figures }, column) =>
    datesOfMonth(month).map((date, row) => ({ ...box(column, HEAD + row * ROW), date, figures: figures[row] })),
  );
  const feet = months.map(({ figure }, column) => ({ ...box(column, HEAD + DAYS_HEIGHT + FOOT - ROW), ...figure }));
  const isShown = ({ figures }) => figures != null && LENSES[lens].read(figures, format) != null;
  const shown = cells.filter(isShown);
  const { active, line } = theme.colors;
  const outlines = [
    [(cell) => cell.date <= today && !isShown(cell), { stroke: line }],
    [(cell) => cell.date > today, { stroke: line, strokeOpacity: 0.45 }],
    [(cell) => cell.date === today, { stroke: active, strokeWidth: 1.5 }],
  ].map(([wanted, look]) => ({ d: cells.filter(wanted).map(cellPath).join(''), ...look }));
  return (
    <Backdrop width={pitch * months.length} height={YEAR_HEIGHT}>
      {joinByColour(shapesOf(lens, shown, feet, theme, format)).map(([color, path]) => (
        <Path key={color} testID="year-fill" d={path} fill={color} />
      ))}
      {lens === 'logged' && (
        <DotPaths days={shown.map(dotsOf)} size={pitch < 24 ? 3.4 : 4} pitch={pitch < 24 ? 4 : 5} />
      )}
      {outlines.map((outline, index) => outline.d !== '' && <Path key={index} fill="none" {...outline} />)}
    </Backdrop>
  );
};

export default YearCells;
