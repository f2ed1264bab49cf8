import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { Text } from 'react-native';
import { TRACKS } from '../../model/basics/vocabulary.js';
import { withWaterIn } from '../../model/diary/insights.js';
import { useTheme } from '../../styles/theme.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import BelowFold from '../common/BelowFold.jsx';
import Card from '../common/Card.jsx';
import EmptyState from '../common/EmptyState.jsx';
import GradeMixBar from '../common/GradeMixBar.jsx';
import { dayCards } from './cards/dayCards.js';
import FigureCard from './cards/FigureCard.jsx';
import RatingCard from './ratings/RatingCard.jsx';
import { weekCards } from './cards/weekCards.js';

const CARDS = { day: dayCards, week: weekCards };

const nothingLogged = () => ({
  day: t`Nothing was logged on this day. The charts fill in as you add entries.`,
  week: t`Nothing was logged in this week. The charts fill in as you add entries.`,
});

const cardsOf = (cards) => cards.map((card) => <FigureCard key={card.title} {...card} />);

const InsightCards = ({ span, first, insights }) => {
  const { type } = useTheme();
  const format = useFormat();
  const settings = useSettings(({ stepGoal, weightKg }) => ({ stepGoal, weightKg }));
  const { calories, food, habits } = CARDS[span](withWaterIn(format.waterUnit, insights), format, settings);
  return (
    <>
      {insights.empty && <EmptyState icon="stats-chart-outline" text={nothingLogged()[span]} />}
      {format.showsEnergy && cardsOf(calories)}
      <Card title={t`Grade mix`}>
        <GradeMixBar mix={insights.gradeMix} height={16} />
        <Text style={type.muted}>{t`Logged foods by grade, without plain water.`}</Text>
      </Card>
      {cardsOf(food.slice(0, 1))}
      <BelowFold>
        {cardsOf(food.slice(1))}
        {TRACKS.map((track) => (
          <RatingCard key={track} track={track} span={span} first={first} period={insights[track]} />
        ))}
        {cardsOf(habits)}
      </BelowFold>
    </>
  );
};

export default memo(InsightCards);
