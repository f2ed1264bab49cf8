import { plural, t } from '@lingui/core/macro';
import { details, formatGrams } from '../../../model/basics/format.js';
import { summariseItems } from '../../../model/meals/figures.js';
import { servingItems } from '../../../model/recipes/recipe.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { gradeLabel } from '../../../viewmodel/foods/gradeWords.js';
import { servingsText } from '../../../viewmodel/recipes/mealWords.js';
import Card from '../../common/Card.jsx';
import GradeBadge from '../../common/GradeBadge.jsx';
import ListRow from '../../common/ListRow.jsx';
import NutrientLine from '../../meal/NutrientLine.jsx';

/** The figures of one serving, and apart from them what the whole recipe makes. */
const ServingCard = ({ recipe, original }) => {
  const format = useFormat();
  const whole = summariseItems(recipe.items);
  const serving = servingItems(recipe);
  const energy = format.energyOf(summariseItems(serving));
  const total = format.energyOf(whole);
  const servings = recipe.servings && servingsText(recipe.servings);
  const weight = recipe.cookedGrams && formatGrams(recipe.cookedGrams);
  const name = original?.name;
  const uncounted = whole.unknown.kcal;
  const makes = [
    servings && t`Makes ${servings}`,
    servings && recipe.servings !== 1 && total && t`${total} in all`,
    weight && t`${weight} cooked`,
  ].filter(Boolean);
  return (
    <Card list>
      <ListRow
        start={<GradeBadge grade={whole.grade} />}
        title={energy ? t`${energy} a serving` : t`One serving`}
        detail={details(
          gradeLabel(whole.grade),
          uncounted > 0 && plural(uncounted, { one: '# item not counted', other: '# items not counted' }),
          name && t`A variant of ${name}`,
        )}
      />
      <NutrientLine items={serving} />
      {makes.length > 0 && <ListRow divided title={makes[0]} detail={details(...makes.slice(1))} />}
    </Card>
  );
};

export default ServingCard;
