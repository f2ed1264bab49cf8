import { plural, t } from '@lingui/core/macro';
import { memo } from 'react';
import { capitalise, details } from '../../../model/basics/format.js';
import { shownName } from '../../../model/foods/names.js';
import { summariseItems } from '../../../model/meals/figures.js';
import { blankItem, defaultAmount } from '../../../model/meals/items.js';
import { servingItems } from '../../../model/recipes/recipe.js';
import { itemFigures } from '../../../model/nutrition/itemFigures.js';
import { useTheme } from '../../../styles/theme.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { statedAmountText } from '../../../viewmodel/foods/amountWords.js';
import { gradeLabel } from '../../../viewmodel/foods/gradeWords.js';
import GradeBadge from '../../common/GradeBadge.jsx';
import Icon from '../../common/Icon.jsx';
import ListRow from '../../common/ListRow.jsx';

const ORIGINS = { own: () => t`My food`, saved: () => t`My recipe`, recipe: () => t`Estimate` };

const usualPortion = (food) => {
  if (food.recipe) return { ...summariseItems(servingItems(food.recipe)), amount: t`1 serving` };
  const item = { ...blankItem(food.id, ''), food, ...defaultAmount(food) };
  return { ...itemFigures(item), amount: statedAmountText(item) };
};

/** A food under the name that matched, with its default portion. `added` counts how often the meal holds it. */
const FoodRow = ({ food, matchedName, lang, divided, added, onPick }) => {
  const { colors } = useTheme();
  const format = useFormat();
  const { amount, grade, ...figures } = usualPortion(food);
  const name = shownName(food, lang);
  const title = capitalise(matchedName);
  const facts = details(
    ORIGINS[food.source.table]?.(),
    amount,
    format.energyOf(figures),
    gradeLabel(grade).replace(' ', '\u00A0'),
  );
  const detail = [
    title !== capitalise(name) && name,
    facts,
    added > 0 && plural(added, { one: 'In this meal', other: 'In this meal # times' }),
  ].filter(Boolean);
  const described = [title, ...detail].join(', ');
  return (
    <ListRow
      divided={divided}
      label={added == null ? t`Link to ${described}` : t`Add ${described}`}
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
