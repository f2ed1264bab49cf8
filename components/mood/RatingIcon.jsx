import Svg, { Path } from 'react-native-svg';
import { RATINGS } from '../../model/basics/vocabulary.js';
import { useTheme } from '../../styles/theme.js';

const OUTLINE = 'M1.5 12a10.5 10.5 0 0 0 21 0a10.5 10.5 0 0 0-21 0';
const EYES = 'M8.6 9.5v0.01M15.4 9.5v0.01';

const face = (rating) => {
  const smile = (rating - 3) * 2.6;
  const corners = 15.2 - smile * 0.3;
  return [
    { d: `${OUTLINE}M7.8 ${corners}Q12 ${corners + smile} 16.2 ${corners}`, strokeWidth: 1.5 },
    { d: EYES, strokeWidth: 2.4 },
  ];
};

const barsPath = (levels) => levels.map((level) => `M${level * 4.7 - 2.1} 20.4V${21.6 - level * 3.4}`).join('');

const bars = (rating) => [
  { d: barsPath(RATINGS), strokeWidth: 3.2, strokeOpacity: 0.25 },
  { d: barsPath(RATINGS.slice(0, rating)), strokeWidth: 3.2 },
];

/** A face for mood and bars for energy, from 1 to 5. Every rating has the same colour: a low one is no error. */
const RatingIcon = ({ track, rating, size = 28, color }) => {
  const { categoryColors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      {(track === 'mood' ? face : bars)(rating).map((line, index) => (
        <Path key={index} {...line} stroke={color ?? categoryColors[track]} strokeLinecap="round" fill="none" />
      ))}
    </Svg>
  );
};

export default RatingIcon;
