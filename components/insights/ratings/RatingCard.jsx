import { t } from '@lingui/core/macro';
import { Text } from 'react-native';
import { useTheme } from '../../../styles/theme.js';
import { categoryName } from '../../../viewmodel/language/vocabulary.js';
import Card from '../../common/Card.jsx';
import Figure from '../cards/Figure.jsx';
import RatingChart from './RatingChart.jsx';
import { averageText } from '../measureWords.js';
import { dayPoints, meanText, partPoints, spreadText } from './ratingWords.js';

/** One track, mood or energy. The two never share a card, a chart or a figure. */
const RatingCard = ({ track, span, first, period }) => {
  const { type } = useTheme();
  const { ratings, byDay } = period;
  const name = categoryName(track);
  const coverage = span === 'week' && averageText(ratings?.recordedDays ?? 0);
  const unrecorded = track === 'mood' ? t`No mood was recorded.` : t`No energy was recorded.`;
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
          ? t`A dot is the average, from 1 to 5, and a band is the range. Tap one for its entries.`
          : [unrecorded, hasNotes && t`Tap a note to read it.`].filter(Boolean).join(' ')}
      </Text>
      {span === 'week' && ratings && (
        <>
          <Text role="heading" aria-level={3} style={type.strong}>
            {track === 'mood' ? t`Mood by part of day` : t`Energy by part of day`}
          </Text>
          <RatingChart track={track} periodKey={first} points={partPoints(period)} inRows dated />
        </>
      )}
    </Card>
  );
};

export default RatingCard;
