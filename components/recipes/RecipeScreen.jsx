import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { shareRecipe } from '../../viewmodel/recipes/cooking.js';
import { deleteRecipe, duplicateRecipe, useRecipe, useRecipes } from '../../viewmodel/recipes/recipes.js';
import BelowFold from '../common/BelowFold.jsx';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import EmptyState from '../common/EmptyState.jsx';
import Page from '../common/Page.jsx';
import IngredientsCard from './page/IngredientsCard.jsx';
import ServingCard from './page/ServingCard.jsx';
import RecipeRow from './RecipeRow.jsx';
import { usePickFromPast } from './usePickFromPast.js';

const TextCard = ({ title, text }) => {
  const { type } = useTheme();
  return text ? (
    <Card title={title}>
      {text.split(/\n+/).map((paragraph, place) => (
        <Text key={place} selectable style={type.body}>
          {paragraph}
        </Text>
      ))}
    </Card>
  ) : null;
};

const RecipeScreen = ({ navigation, route }) => {
  const { recipeId } = route.params;
  const recipe = useRecipe(recipeId);
  const original = useRecipe(recipe?.variantOfId);
  const variants = useRecipes().filter((variant) => variant.variantOfId === recipeId);
  const pick = usePickFromPast();
  const [cookedFor, setCookedFor] = useState(null);
  if (!recipe) {
    return (
      <Page title={t`Recipe`}>
        <EmptyState icon="bookmark-outline" text={t`This recipe is no longer in the diary.`} />
      </Page>
    );
  }
  const servings = cookedFor ?? recipe.servings ?? 1;
  const factor = servings / (recipe.servings ?? 1);
  const handleEdit = () => {
    setCookedFor(null);
    navigation.navigate('RecipeEditor', { asRecipe: true, recipeId });
  };
  const handleDelete = async () => (await deleteRecipe(recipe)) && navigation.goBack();
  return (
    <Page
      title={recipe.name}
      action={<Button kind="link" title={t`Edit`} label={t`Edit or rename`} onPress={handleEdit} />}
      footer={<Button title={t`Use in a meal`} onPress={() => pick({ kind: 'recipe', entry: recipe })} />}
    >
      <ServingCard recipe={recipe} original={original} />
      <BelowFold>
        <IngredientsCard items={recipe.items} servings={servings} factor={factor} onServings={setCookedFor} />
        <TextCard title={t`Method`} text={recipe.method} />
        <TextCard title={t`Notes`} text={recipe.notes} />
        {variants.length > 0 && (
          <Card list title={t`Variants`}>
            {variants.map((variant) => (
              <RecipeRow key={variant.id} recipe={variant} original={recipe} divided />
            ))}
          </Card>
        )}
        <Button kind="secondary" title={t`Share as text`} onPress={() => shareRecipe(recipe, factor)} />
        <Button kind="secondary" title={t`Duplicate`} onPress={() => duplicateRecipe(recipe)} />
        <Button kind="danger" title={t`Delete recipe`} onPress={handleDelete} />
      </BelowFold>
    </Page>
  );
};

export default RecipeScreen;
