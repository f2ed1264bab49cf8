import { Text } from 'react-native';
import { CATEGORIES } from '../../model/diary/logTypes.js';
import { useTheme } from '../../styles/theme.js';
import Card from '../common/Card.jsx';
import Figure from './Figure.jsx';
import RatingChart from './RatingChart.jsx';
import { dayPoints, meanText, partPoints, spreadText } from './ratingWords.js';

/** One track, mood or energy. The two never share a card, a chart or a figure. */
const RatingCard = ({ track, span, first, period }) => {
  const { type } = useTheme();
  const { ratings, byDay } = period;
  const name = CATEGORIES[track];
  const coverage = span === 'week' && `daily average over ${ratings?.recordedDays ?? 0} of ${byDay.length} days`;
  const hasNotes = byDay.some(({ entries }) => entries.length > 0);
  return (
    <Card title={name}>
      <Figure
        name={name}
        value={meanText(ratings)}
        detail={[coverage, spreadText(ratings)].filter(Boolean).join('\n')}
      />
      <RatingChart
        track={track}
        periodKey={`${span} ${first}`}
        points={span === 'week' ? dayPoints(period) : partPoints(period)}
      />
      <Text style={type.muted}>
        {ratings
          ? 'A dot is the average, from 1 to 5, and a band is the range. Tap one for its entries.'
          : `No ${track} was recorded.${hasNotes ? ' Tap a note to read it.' : ''}`}
      </Text>
      {span === 'week' && ratings && (
        <>
          <Text role="heading" aria-level={3} style={type.strong}>
            {name} by part of day
          </Text>
          <RatingChart track={track} periodKey={first} points={partPoints(period)} inRows dated />
        </>
      )}
    </Card>
  );
};

export default RatingCard;
