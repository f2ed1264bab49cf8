import { t } from '@lingui/core/macro';
import { potOrServing, withRecipeAmount } from '../../../model/recipes/recipeItem.js';
import { changeItem } from '../../../viewmodel/meal/itemActions.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import { fractionText } from '../../../viewmodel/recipes/mealWords.js';
import Chip from '../../common/Chip.jsx';
import { Question } from '../../meal/rows/Doubt.jsx';

/** Asks whether a fraction is of the pot or of a serving, or else whether an unlikely amount is right. */
const RecipeDoubt = ({ item, onOther }) => {
  const meal = useMeal();
  const { label, quantity, unit } = item;
  const [pot, serving] = potOrServing(item);
  const fraction = fractionText(quantity);
  const answer = (amount) => () => changeItem(meal, item.id, (present) => withRecipeAmount(present, amount));
  return pot ? (
    <Question text={t`Of the whole pot, or of a serving?`}>
      <Chip title={t`${fraction} of the pot`} onPress={answer(pot)} />
      <Chip title={t`${fraction} of a serving`} onPress={answer(serving)} />
    </Question>
  ) : (
    <Question text={t`Is this amount right?`}>
      <Chip
        icon="checkmark"
        title={t`Yes`}
        label={t`Keep the amount of ${label}`}
        onPress={answer({ quantity, unit })}
      />
      <Chip title={t`Other…`} onPress={onOther} />
    </Question>
  );
};

export default RecipeDoubt;
