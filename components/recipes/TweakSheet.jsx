import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { variantName } from '../../model/meals/recipeDifference.js';
import { freeName, recipeNameField, suggestedName } from '../../model/meals/recipes.js';
import { useMeal } from '../../viewmodel/meal/mealDraft.js';
import { saveAsRecipe, saveAsVariant, updateRecipe, useRecipes } from '../../viewmodel/recipes/recipes.js';
import Button from '../common/Button.jsx';
import FormField from '../common/FormField.jsx';
import Sheet from '../common/Sheet.jsx';
import TweakDifference from './TweakDifference.jsx';

/** Keeps the meal as a recipe. One that differs from its own recipe can be a variant, or update that. */
const TweakSheet = ({ recipe, comparison, onClose }) => {
  const meal = useMeal();
  const recipes = useRecipes();
  const changed = comparison?.changes.length > 0;
  const { control, handleSubmit } = useForm({
    defaultValues: {
      name: freeName(
        changed ? variantName(recipe, comparison.changes) : (recipe?.name ?? suggestedName(meal.current())),
        recipes,
      ),
    },
    resolver: zodResolver(z.object({ name: recipeNameField(recipes) })),
  });
  const closeAfter = async (saving) => (await saving) && onClose();
  const handleSave = handleSubmit(({ name }) =>
    closeAfter(changed ? saveAsVariant(meal, recipe, name) : saveAsRecipe(meal, name)),
  );
  const subtitle = recipe
    ? `${changed ? 'Changed from' : 'The same as'} ${recipe.name}`
    : 'Keep this meal as a recipe, to log it again by name.';
  return (
    <Sheet title="Save tweak" subtitle={subtitle} onClose={onClose}>
      {changed && <TweakDifference {...comparison} />}
      <FormField control={control} name="name" label="Name" selectTextOnFocus />
      <Button title={changed ? 'Save as a variant' : 'Save as a recipe'} onPress={handleSave} />
      {changed && (
        <Button
          kind="secondary"
          title={`Update ${recipe.name}`}
          onPress={() => closeAfter(updateRecipe(meal, recipe))}
        />
      )}
      {changed && <Button kind="link" title="Just this time" onPress={onClose} />}
    </Sheet>
  );
};

export default TweakSheet;
