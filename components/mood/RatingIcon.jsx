import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { categoryColors } from '../../styles/tokens.js';

const LEVELS = [1, 2, 3, 4, 5];

const Face = ({ rating, color }) => {
  const smile = (rating - 3) * 2.6;
  const corners = 15.2 - smile * 0.3;
  const line = { stroke: color, strokeWidth: 1.5, fill: 'none', strokeLinecap: 'round' };
  return (
    <>
      <Circle cx={12} cy={12} r={10.5} {...line} />
      <Circle cx={8.6} cy={9.5} r={1.2} fill={color} />
      <Circle cx={15.4} cy={9.5} r={1.2} fill={color} />
      <Path d={`M7.8 ${corners} Q12 ${corners + smile} 16.2 ${corners}`} {...line} />
    </>
  );
};

const Bars = ({ rating, color }) =>
  LEVELS.map((level) => (
    <Rect
      key={level}
      x={level * 4.7 - 3.7}
      y={20 - level * 3.4}
      width={3.2}
      height={level * 3.4 + 2}
      rx={1.4}
      fill={color}
      opacity={level <= rating ? 1 : 0.25}
    />
  ));

/** A face for mood and bars for energy, from 1 to 5. Every rating has the same colour: a low one is no error. */
const RatingIcon = ({ track, rating, size = 28, color = categoryColors[track] }) => (
  <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
    {track === 'mood' ? <Face rating={rating} color={color} /> : <Bars rating={rating} color={color} />}
  </Svg>
);

export default RatingIcon;
