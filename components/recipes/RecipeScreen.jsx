import { countOf, details, formatGrams, formatNumber } from '../../model/basics/format.js';
import { summariseItems } from '../../model/meals/figures.js';
import { servingItems } from '../../model/recipes/recipe.js';
import { gradeLabel } from '../../model/nutrition/mealGrade.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { deleteRecipe, duplicateRecipe, useRecipe, useRecipes } from '../../viewmodel/recipes/recipes.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import EmptyState from '../common/EmptyState.jsx';
import GradeBadge from '../common/GradeBadge.jsx';
import ListRow from '../common/ListRow.jsx';
import Page from '../common/Page.jsx';
import ItemList from '../meal/ItemList.jsx';
import NutrientLine from '../meal/NutrientLine.jsx';
import RecipeRow from './RecipeRow.jsx';
import { usePickFromPast } from './usePickFromPast.js';

const RecipeScreen = ({ navigation, route }) => {
  const { recipeId } = route.params;
  const recipe = useRecipe(recipeId);
  const original = useRecipe(recipe?.variantOfId);
  const variants = useRecipes().filter((variant) => variant.variantOfId === recipeId);
  const format = useFormat();
  const pick = usePickFromPast();
  if (!recipe) {
    return (
      <Page title="Recipe">
        <EmptyState icon="bookmark-outline" text="This recipe is no longer in the diary." />
      </Page>
    );
  }
  const whole = summariseItems(recipe.items);
  const facts = details(
    format.showsEnergy && gradeLabel(whole.grade),
    recipe.servings &&
      [`Makes ${formatNumber(recipe.servings, 1)}`, format.energy(whole.kcal, 'in all')].filter(Boolean).join(', '),
    recipe.cookedGrams && `${formatGrams(recipe.cookedGrams)} cooked`,
    whole.unknown.kcal > 0 && `${countOf(whole.unknown.kcal, 'item')} not counted`,
    original && `A variant of ${original.name}`,
  );
  const handleEdit = () => navigation.navigate('RecipeEditor', { asRecipe: true, recipeId });
  const handleDelete = async () => (await deleteRecipe(recipe)) && navigation.goBack();
  return (
    <Page
      title={recipe.name}
      footer={<Button title="Use in a meal" onPress={() => pick({ kind: 'recipe', entry: recipe })} />}
    >
      <Card list>
        <ListRow
          start={<GradeBadge grade={whole.grade} />}
          title={format.energy(summariseItems(servingItems(recipe)).kcal, 'a serving') ?? gradeLabel(whole.grade)}
          detail={facts}
        />
        <ItemList items={recipe.items} onOpen={handleEdit} dividedFirst />
        <NutrientLine items={recipe.items} />
      </Card>
      {variants.length > 0 && (
        <Card list title="Variants">
          {variants.map((variant) => (
            <RecipeRow key={variant.id} recipe={variant} original={recipe} divided />
          ))}
        </Card>
      )}
      <Button kind="secondary" title="Edit or rename" onPress={handleEdit} />
      <Button kind="secondary" title="Duplicate" onPress={() => duplicateRecipe(recipe)} />
      <Button kind="danger" title="Delete recipe" onPress={handleDelete} />
    </Page>
  );
};

export default RecipeScreen;
