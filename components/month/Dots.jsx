import { Dimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CATEGORIES } from '../../model/diary/logTypes.js';
import { useTheme } from '../../styles/theme.js';

// On a narrow phone, smaller dots keep one day's apart from the next day's.
const SIZE = Dimensions.get('window').width < 360 ? 6 : 7;
const PITCH = SIZE + 2;
const TOP_ROW = 4;

// Four places above and three below, each always the same category's, measured from the middle.
const PLACES = Object.keys(CATEGORIES).map((category, index) => {
  const [row, column] = index < TOP_ROW ? [0, index] : [1, index - TOP_ROW + 0.5];
  return { category, right: (column - (TOP_ROW - 1) / 2) * PITCH, down: (row - 0.5) * PITCH };
});

const dotsPath = (days, { right, down }) => days.map(({ x, y }) => `M${x + right} ${y + down}h0.01`).join('');

/** The dots of `days`, each `{ x, y, logged }`, as one path a colour. A view a dot would be 217 views in a month. */
export const DotPaths = ({ days }) => {
  const { categoryColors, colors } = useTheme();
  const where = ({ category }, filled) => days.filter(({ logged }) => Boolean(logged[category]) === filled);
  const layers = [
    ['open', colors.line, PLACES.map((place) => dotsPath(where(place, false), place)).join('')],
    ...PLACES.map((place) => [place.category, categoryColors[place.category], dotsPath(where(place, true), place)]),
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
          strokeWidth={SIZE}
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
