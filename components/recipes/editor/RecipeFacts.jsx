import { t } from '@lingui/core/macro';
import { formatNumber } from '../../../model/basics/format.js';
import { estimateCookedGrams } from '../../../model/recipes/cookedWeight.js';
import { useFoodContext } from '../../../viewmodel/meal/foods.js';
import { useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import { useRecipeFields } from '../../../viewmodel/recipes/recipeEditor.js';
import Card from '../../common/Card.jsx';
import Field from '../../common/Field.jsx';
import FieldPair from '../../common/FieldPair.jsx';

const RecipeFacts = ({ showProblems }) => {
  const bind = useRecipeFields(showProblems);
  const { foods } = useFoodContext();
  const items = useMealDraft((draft) => draft.items);
  const estimate = estimateCookedGrams(items, foods);
  const amount = estimate && formatNumber(Number(estimate.toPrecision(2)));
  return (
    <Card>
      <Field label={t`Recipe name`} {...bind('name')} />
      <FieldPair>
        <Field label={t`Servings it makes`} placeholder="1" inputMode="decimal" {...bind('servings')} />
        <Field
          label={t`Cooked weight g`}
          placeholder={amount ? t`about ${amount}` : t`Optional`}
          inputMode="decimal"
          {...bind('cookedGrams')}
        />
      </FieldPair>
    </Card>
  );
};

export default RecipeFacts;
