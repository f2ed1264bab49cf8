import { useState } from 'react';
import { Text, View } from 'react-native';
import { capitalise } from '../../model/basics/format.js';
import { canScale } from '../../model/meals/amounts.js';
import { scaleDraft } from '../../model/meals/draft.js';
import { compareWithRecipe, differenceLine } from '../../model/meals/recipeDifference.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { takeInText } from '../../viewmodel/meal/mealActions.js';
import { useMeal, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import { useRecipe } from '../../viewmodel/recipes/recipes.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import Chip from '../common/Chip.jsx';
import RecipeShare from './RecipeShare.jsx';
import TweakSheet from './TweakSheet.jsx';

const SCALES = [
  [0.5, '½×'],
  [0.75, '¾×'],
  [1.5, '1½×'],
  [2, '2×'],
];

/** Under the logger's rows: the amount of the whole meal, and keeping it as a recipe. */
const RecipePanel = () => {
  const { type } = useTheme();
  const meal = useMeal();
  const items = useMealDraft((draft) => draft.items);
  const recipeShare = useMealDraft((draft) => draft.recipeShare);
  const recipe = useRecipe(useMealDraft((draft) => draft.recipeId));
  const [tweaking, setTweaking] = useState(false);
  if (items.length === 0) return null;
  const comparison = recipe && compareWithRecipe({ items, recipeShare }, recipe);
  const handleTweak = () => {
    takeInText(meal);
    setTweaking(true);
  };
  return (
    <Card title={recipe ? `From ${recipe.name}` : 'Whole meal'}>
      {comparison?.changes.length > 0 && (
        <Text style={type.muted}>{capitalise(differenceLine(comparison.changes))}</Text>
      )}
      {recipe && <RecipeShare recipe={recipe} share={recipeShare || 1} />}
      <View style={layout.wrap}>
        {SCALES.map(([factor, title]) => (
          <Chip
            key={title}
            title={title}
            label={`Whole meal times ${factor}`}
            disabled={!items.every((item) => canScale(item, factor))}
            onPress={() => meal.edit((draft) => scaleDraft(draft, factor))}
          />
        ))}
      </View>
      <Button kind="secondary" title="Save tweak" onPress={handleTweak} />
      {tweaking && <TweakSheet recipe={recipe} comparison={comparison} onClose={() => setTweaking(false)} />}
    </Card>
  );
};

export default RecipePanel;
