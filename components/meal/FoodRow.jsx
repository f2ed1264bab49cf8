import { memo } from 'react';
import { capitalise, details } from '../../model/basics/format.js';
import { shownName } from '../../model/foods/names.js';
import { amountText } from '../../model/meals/amounts.js';
import { summariseItems } from '../../model/meals/figures.js';
import { blankItem, defaultAmount } from '../../model/meals/items.js';
import { servingItems } from '../../model/meals/recipes.js';
import { itemFigures } from '../../model/nutrition/itemFigures.js';
import { gradeLabel } from '../../model/nutrition/mealGrade.js';
import { useTheme } from '../../styles/theme.js';
import { useFormat } from '../../viewmodel/common/format.js';
import GradeBadge from '../common/GradeBadge.jsx';
import Icon from '../common/Icon.jsx';
import ListRow from '../common/ListRow.jsx';

const ORIGINS = { own: 'My food', saved: 'My recipe', recipe: 'Estimate' };

const usualPortion = (food) => {
  if (food.recipe) return { ...summariseItems(servingItems(food.recipe)), amount: '1 serving' };
  const item = { ...blankItem(food.id, ''), food, ...defaultAmount(food), amountAssumed: false };
  return { ...itemFigures(item), amount: amountText(item) };
};

/** A food under the name that matched, with its default portion. `added` counts how often the meal holds it. */
const FoodRow = ({ food, matchedName, lang, divided, verb, added, onPick }) => {
  const { colors } = useTheme();
  const format = useFormat();
  const { amount, kcal, grade } = usualPortion(food);
  const name = shownName(food, lang);
  const title = capitalise(matchedName);
  const facts = details(
    ORIGINS[food.source.table],
    amount,
    format.energy(kcal),
    gradeLabel(grade).replace(' ', '\u00A0'),
  );
  const detail = [
    title !== capitalise(name) && name,
    facts,
    added > 0 && `In this meal${added > 1 ? ` ${added} times` : ''}`,
  ].filter(Boolean);
  return (
    <ListRow
      divided={divided}
      label={`${verb} ${[title, ...detail].join(', ')}`}
      title={title}
      detail={detail.join('\n')}
      start={<GradeBadge grade={grade} />}
      end={
        added != null && (
          <Icon name={added > 0 ? 'checkmark-circle' : 'add-circle-outline'} size={26} color={colors.action} />
        )
      }
      onPress={() => onPick(food)}
    />
  );
};

export default memo(FoodRow);
