import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../styles/theme.js';

const PITCH = 10;
const HEIGHT = 14;

/**
 * A line of `places` with a mark for each day, `{ place, recorded }`. A day still to come has no `recorded`.
 * Marks of a kind are one path, since a view a day would be 217 views.
 */
const DayMarks = ({ marks, places, color }) => {
  const { colors } = useTheme();
  const pathOf = (wanted, stroke) =>
    marks.map(({ place, recorded }) => (recorded === wanted ? `M${(place + 0.5) * PITCH} ${stroke}` : '')).join('');
  const layers = [
    [color, 7, pathOf(true, '3.5v7')],
    [colors.line, 7, pathOf(false, '3.5v7')],
    [colors.line, 3, pathOf(undefined, '7v0.1')],
  ];
  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${places * PITCH} ${HEIGHT}`} preserveAspectRatio="none">
      {layers.map(
        ([stroke, width, path], index) =>
          path !== '' && <Path key={index} d={path} stroke={stroke} strokeWidth={width} strokeLinecap="round" />,
      )}
    </Svg>
  );
};

export default DayMarks;
