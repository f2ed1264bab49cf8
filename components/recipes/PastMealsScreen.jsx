import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { usePastMeals } from '../../viewmodel/recipes/pastMeals.js';
import { useRecipeFamilies } from '../../viewmodel/recipes/recipes.js';
import EmptyState from '../common/EmptyState.jsx';
import Page from '../common/Page.jsx';
import PageList from '../common/PageList.jsx';
import SearchField from '../common/SearchField.jsx';
import SectionTitle from '../common/SectionTitle.jsx';
import NewRecipeButton from './NewRecipeButton.jsx';
import PastMealRow from './PastMealRow.jsx';
import RecipeList from './RecipeList.jsx';
import { pastMealKey, useSteadyOrder } from './useSteadyOrder.js';

/** Opened with the `date` that it logs to, and from the logger with the `heldId` of its draft. */
const PastMealsScreen = () => {
  const [query, setQuery] = useState('');
  const { meals, loadMore } = usePastMeals(query);
  const { ordered, hold } = useSteadyOrder(meals, query);
  const families = useRecipeFamilies(query);
  const searching = query.trim() !== '';
  const header = (
    <View style={layout.stack}>
      <SearchField label={t`Search past meals`} placeholder={t`Search meals and recipes`} onSearch={setQuery} />
      {families.length > 0 && <RecipeList families={families} searching={searching} />}
      {families.length > 0 && <SectionTitle>{t`Meals`}</SectionTitle>}
    </View>
  );
  const emptyText = searching
    ? t`No earlier meal has those words.`
    : t`Meals that you save are listed here, ready to use again.`;
  return (
    <Page title={t`Past meals`} scroll={false} action={<NewRecipeButton />}>
      <PageList
        data={ordered}
        keyExtractor={pastMealKey}
        renderItem={({ item }) => <PastMealRow meal={item.meal} times={item.times} onLog={hold} />}
        ListHeaderComponent={header}
        ListEmptyComponent={meals && <EmptyState icon="restaurant-outline" text={emptyText} />}
        onEndReached={loadMore}
        initialNumToRender={families.length > 0 ? 4 : 7}
      />
    </Page>
  );
};

export default PastMealsScreen;
