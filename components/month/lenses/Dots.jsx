import Svg, { Path } from 'react-native-svg';
import { CATEGORY_CODES } from '../../../model/diary/logTypes.js';
import { useTheme } from '../../../styles/theme.js';
import { IS_NARROW } from '../calendar/gridLayout.js';

// On a narrow phone, smaller dots keep one day's apart from the next day's.
const SIZE = IS_NARROW ? 6 : 7;
const PITCH = SIZE + 2;
const TOP_ROW = 4;

// Four places above and three below, each always the same category's, in pitches from the middle.
const PLACES = CATEGORY_CODES.map((category, index) => {
  const [row, column] = index < TOP_ROW ? [0, index] : [1, index - TOP_ROW + 0.5];
  return { category, right: column - (TOP_ROW - 1) / 2, down: row - 0.5 };
});

/** The dots of `days`, each `{ x, y, logged }`, as one path a colour. A view a dot would be 217 views in a month. */
export const DotPaths = ({ days, size = SIZE, pitch = PITCH }) => {
  const { categoryColors, colors } = useTheme();
  const pathOf = ({ category, right, down }, filled) =>
    days
      .filter(({ logged }) => logged.includes(category) === filled)
      .map(({ x, y }) => `M${x + right * pitch} ${y + down * pitch}h0.01`)
      .join('');
  const layers = [
    ['open', colors.line, PLACES.map((place) => pathOf(place, false)).join('')],
    ...PLACES.map((place) => [place.category, categoryColors[place.category], pathOf(place, true)]),
  ];
  return layers.map(
    ([name, color, path]) =>
      path !== '' && (
        <Path
          key={name}
          testID={`${name}-dots`}
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={size}
          strokeLinecap="round"
        />
      ),
  );
};

const [WIDTH, HEIGHT] = [(TOP_ROW - 1) * PITCH + SIZE, PITCH + SIZE];

/** One day's dots, for the key. */
const Dots = ({ logged }) => (
  <Svg width={WIDTH} height={HEIGHT}>
    <DotPaths days={[{ x: WIDTH / 2, y: HEIGHT / 2, logged }]} />
  </Svg>
);

export default Dots;
