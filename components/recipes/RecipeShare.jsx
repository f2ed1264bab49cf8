import { View } from 'react-native';
import { formatNumber } from '../../model/basics/format.js';
import { numberField } from '../../model/basics/numbers.js';
import { MAX_ITEM_GRAMS } from '../../model/foods/portions.js';
import { MIN_QUANTITY, tooHeavy } from '../../model/meals/amounts.js';
import { MAX_SERVINGS, shareOfServings } from '../../model/meals/recipes.js';
import { setRecipeShare } from '../../model/meals/reuse.js';
import { leavesOf } from '../../model/meals/tree.js';
import { layout } from '../../styles/shared.js';
import { useMeal, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import LiveNumber from '../meal/LiveNumber.jsx';

const SERVINGS = numberField({ min: MIN_QUANTITY, max: MAX_SERVINGS });
const GRAMS = numberField({ min: 1, max: MAX_ITEM_GRAMS, unit: 'g' });

/** How much of the recipe was eaten, in servings and, where its cooked weight is known, in grams. */
const RecipeShare = ({ recipe, share }) => {
  const meal = useMeal();
  const heaviest = useMealDraft((draft) =>
    Math.max(0, ...leavesOf(draft.items).map((leaf) => (leaf.fromRecipe ? leaf.grams : 0))),
  );
  const bind = (label, field, shareOfOne) => ({
    label,
    schema: field.superRefine((typed, context) => {
      const grams = (heaviest * typed * shareOfOne) / share;
      if (grams > Math.max(MAX_ITEM_GRAMS, heaviest)) context.addIssue({ code: 'custom', message: tooHeavy(grams) });
    }),
    value: share / shareOfOne,
    onValue: (typed) => meal.edit((draft) => (typed ? setRecipeShare(draft, typed * shareOfOne) : draft), label),
    style: layout.fill,
  });
  return (
    <View style={[layout.row, { alignItems: 'flex-start' }]}>
      <LiveNumber
        hint={recipe.servings && `of ${formatNumber(recipe.servings, 1)}`}
        {...bind('Servings eaten', SERVINGS, shareOfServings(recipe, 1))}
      />
      {recipe.cookedGrams && (
        <LiveNumber
          hint={`of ${formatNumber(recipe.cookedGrams)} g cooked`}
          {...bind('Grams eaten', GRAMS, 1 / recipe.cookedGrams)}
        />
      )}
    </View>
  );
};

export default RecipeShare;
