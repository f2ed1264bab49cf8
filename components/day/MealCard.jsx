import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { clockOf } from '../../model/basics/dates.js';
import { details, formatClock } from '../../model/basics/format.js';
import { summariseItems } from '../../model/meals/figures.js';
import { allItems } from '../../model/meals/tree.js';
import { gradeLabel, knownGradeText } from '../../viewmodel/foods/gradeWords.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { openEntry } from '../../viewmodel/common/routes.js';
import { slotName } from '../../viewmodel/language/vocabulary.js';
import { fullMealName } from '../../viewmodel/recipes/mealWords.js';
import Card from '../common/Card.jsx';
import GradeBadge from '../common/GradeBadge.jsx';
import ListRow from '../common/ListRow.jsx';
import ItemList from '../meal/rows/ItemList.jsx';
import NutrientLine from '../meal/NutrientLine.jsx';
import LogAgainButton from '../recipes/LogAgainButton.jsx';

const MealCard = ({ meal, brief }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const figures = summariseItems(meal.items);
  const { grade, partial } = figures;
  const facts = details(
    formatClock(clockOf(meal.time)),
    knownGradeText(meal.items) ?? gradeLabel(grade),
    partial && t`Partial`,
  );
  const names = brief || meal.items.length === 0 ? fullMealName(meal) || meal.sourceText : null;
  const handleOpenItem = (item) =>
    navigation.navigate('MealItem', { entryId: meal.id, itemPlace: allItems(meal.items).indexOf(item) });
  return (
    <Card list>
      <ListRow
        start={<GradeBadge grade={grade} size={36} />}
        title={[slotName(meal.slot), format.energyOf(figures)].filter(Boolean).join(', ')}
        detail={[names, facts].filter(Boolean).join('\n')}
        onPress={() => openEntry(navigation, 'meal', meal)}
        action={<LogAgainButton kind="meal" entry={meal} name={slotName(meal.slot)} />}
      />
      {!brief && <ItemList items={meal.items} onOpen={handleOpenItem} dividedFirst />}
      {!brief && <NutrientLine items={meal.items} />}
    </Card>
  );
};

export default MealCard;
