import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../model/basics/format.js';
import { canScale } from '../../model/meals/amounts.js';
import { scaleMeal } from '../../model/meals/reuse.js';
import { recipeItemsOf } from '../../model/recipes/recipeItem.js';
import { layout } from '../../styles/shared.js';
import { takeInText } from '../../viewmodel/meal/mealText.js';
import { useDraftMeals, useMeal, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import Chip from '../common/Chip.jsx';
import NewRecipeSheet from './logged/NewRecipeSheet.jsx';
import TweakSheet from './logged/TweakSheet.jsx';

const SCALES = { '½×': 0.5, '¾×': 0.75, '1½×': 1.5, '2×': 2 };
const WHOLE_MEAL = 'meal';

const ScaleChip = ({ title, factor }) => {
  const meal = useMeal();
  const possible = useMealDraft((draft) => draft.items.every((item) => canScale(item, factor)));
  const number = formatNumber(factor, 2);
  return (
    <Chip
      title={title}
      label={t`Whole meal times ${number}`}
      disabled={!possible}
      onPress={() => meal.edit((draft) => scaleMeal(draft, factor))}
    />
  );
};

/** Under the logger's rows: the amount of the whole meal, and keeping it or its tweaks as a recipe. */
const RecipePanel = () => {
  const meal = useMeal();
  const items = useMealDraft((draft) => draft.items);
  const isFromPast = useMealDraft((draft) => draft.editsMealId != null || draft.holdsPastMeal);
  const [saving, setSaving] = useState(null);
  const recipes = recipeItemsOf(items);
  const isOneMeal = useDraftMeals().length === 1;
  if ((isOneMeal ? items : recipes).length === 0) return null;
  const tweaked = recipes.find(({ id }) => id === saving);
  const wholeMealTitle = isFromPast ? t`Save tweak` : t`Save as a recipe`;
  const opening = (what) => () => {
    takeInText(meal);
    setSaving(what);
  };
  const handleClose = () => setSaving(null);
  return (
    <Card title={isOneMeal ? t`Whole meal` : null}>
      <View aria-hidden={saving === WHOLE_MEAL} style={layout.stack}>
        {isOneMeal && (
          <View style={layout.wrap}>
            {Object.entries(SCALES).map(([title, factor]) => (
              <ScaleChip key={title} title={title} factor={factor} />
            ))}
          </View>
        )}
        {recipes.length === 0 && <Button kind="secondary" title={wholeMealTitle} onPress={opening(WHOLE_MEAL)} />}
        {recipes.map(({ id, label: name }) => (
          <Button
            key={id}
            kind="secondary"
            title={recipes.length === 1 ? t`Save tweak` : t`Save tweak of ${name}`}
            onPress={opening(id)}
          />
        ))}
      </View>
      {saving === WHOLE_MEAL && <NewRecipeSheet title={wholeMealTitle} onClose={handleClose} />}
      {tweaked && <TweakSheet item={tweaked} onClose={handleClose} />}
    </Card>
  );
};

export default RecipePanel;
