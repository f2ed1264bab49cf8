import { View } from 'react-native';
import { formatNumber } from '../../model/basics/format.js';
import { numberField } from '../../model/basics/numbers.js';
import { MAX_ITEM_GRAMS, MIN_QUANTITY } from '../../model/meals/amounts.js';
import { MAX_SERVINGS, shareOfServings } from '../../model/meals/recipes.js';
import { setRecipeShare } from '../../model/meals/reuse.js';
import { layout } from '../../styles/shared.js';
import { editDraft } from '../../viewmodel/meal/mealDraft.js';
import LiveNumber from '../meal/LiveNumber.jsx';

const SERVINGS = numberField({ min: MIN_QUANTITY, max: MAX_SERVINGS });
const GRAMS = numberField({ min: 1, max: MAX_ITEM_GRAMS, unit: 'g' });

/** How much of the recipe was eaten, in servings and, where its cooked weight is known, in grams. */
const RecipeShare = ({ recipe, share }) => {
  const bind = (label, shareOfOne) => ({
    label,
    value: share / shareOfOne,
    onValue: (typed) => editDraft((draft) => (typed ? setRecipeShare(draft, typed * shareOfOne) : draft), label),
    style: layout.fill,
  });
  return (
    <View style={[layout.row, { alignItems: 'flex-start' }]}>
      <LiveNumber
        schema={SERVINGS}
        hint={recipe.servings && `of ${formatNumber(recipe.servings, 1)}`}
        {...bind('Servings eaten', shareOfServings(recipe, 1))}
      />
      {recipe.cookedGrams && (
        <LiveNumber
          schema={GRAMS}
          hint={`of ${formatNumber(recipe.cookedGrams)} g cooked`}
          {...bind('Grams eaten', 1 / recipe.cookedGrams)}
        />
      )}
    </View>
  );
};

export default RecipeShare;
