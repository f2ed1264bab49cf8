import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useRecipeFamilies, useRecipes } from '../../viewmodel/recipes/recipes.js';
import Card from '../common/Card.jsx';
import EmptyState from '../common/EmptyState.jsx';
import Page from '../common/Page.jsx';
import PageList from '../common/PageList.jsx';
import SearchField from '../common/SearchField.jsx';
import NewRecipeButton from './NewRecipeButton.jsx';
import RecipeRow from './RecipeRow.jsx';

/** A card for each recipe with its variants. */
const inCards = (members) => {
  const cards = [];
  for (const member of members) {
    if (member.depth === 0) cards.push([]);
    cards.at(-1).push(member);
  }
  return cards;
};

const renderCard = ({ item: members }) => (
  <Card list>
    {members.map((member) => (
      <RecipeRow key={member.recipe.id} {...member} divided={member.depth > 0} />
    ))}
  </Card>
);

/** Takes the same params as Past meals. */
const RecipesScreen = () => {
  const [query, setQuery] = useState('');
  const cards = inCards(useRecipeFamilies(query));
  const hasRecipes = useRecipes().length > 0;
  const emptyText = hasRecipes
    ? t`No recipe has those words.`
    : t`No recipes yet. Write or paste one with “New recipe”, or use “Save as a recipe” under any meal.`;
  return (
    <Page title={t`Recipes`} scroll={false} action={<NewRecipeButton />}>
      <PageList
        data={cards}
        keyExtractor={([{ recipe }]) => recipe.id}
        renderItem={renderCard}
        ListHeaderComponent={
          hasRecipes ? (
            <SearchField label={t`Search recipes`} placeholder={t`Search recipes`} onSearch={setQuery} />
          ) : null
        }
        ListEmptyComponent={<EmptyState icon="bookmark-outline" text={emptyText} />}
        initialNumToRender={8}
      />
    </Page>
  );
};

export default RecipesScreen;
