import { plural, t } from '@lingui/core/macro';
import { useRoute } from '@react-navigation/native';
import { memo } from 'react';
import { details } from '../../model/basics/format.js';
import { summariseItems } from '../../model/meals/figures.js';
import { gradeLabel } from '../../viewmodel/foods/gradeWords.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { dayName } from '../../viewmodel/language/phrases.js';
import { slotName } from '../../viewmodel/language/vocabulary.js';
import { fullMealName } from '../../viewmodel/recipes/mealWords.js';
import { useToday } from '../../viewmodel/common/today.js';
import Card from '../common/Card.jsx';
import GradeBadge from '../common/GradeBadge.jsx';
import ListRow from '../common/ListRow.jsx';
import LogAgainButton from './LogAgainButton.jsx';
import { usePickFromPast } from './usePickFromPast.js';

const PastMealRow = ({ meal, times, onLog }) => {
  const { date } = useRoute().params;
  const today = useToday();
  const pick = usePickFromPast();
  const name = fullMealName(meal);
  const format = useFormat();
  const { grade, ...figures } = summariseItems(meal.items);
  const when = dayName(meal.date, today);
  const often = details(plural(times, { one: 'Once', other: '# times' }), times === 1 ? when : t`Last: ${when}`);
  const detail = `${details(slotName(meal.slot), format.energyOf(figures), gradeLabel(grade))}\n${often}`;
  return (
    <Card list>
      <ListRow
        start={<GradeBadge grade={grade} />}
        title={name}
        detail={detail}
        label={t`Use ${name}, ${detail}`}
        onPress={() => pick({ kind: 'meal', entry: meal })}
        action={<LogAgainButton kind="meal" entry={meal} name={name} date={date} onLog={onLog} />}
      />
    </Card>
  );
};

export default memo(PastMealRow);
