import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { usePastMeals } from '../../viewmodel/recipes/pastMeals.js';
import Button from '../common/Button.jsx';
import EmptyState from '../common/EmptyState.jsx';
import Page from '../common/Page.jsx';
import PageList from '../common/PageList.jsx';
import SearchField from '../common/SearchField.jsx';
import SectionTitle from '../common/SectionTitle.jsx';
import PastMealRow from './PastMealRow.jsx';
import RecipeList from './RecipeList.jsx';

const renderMeal = ({ item }) => <PastMealRow meal={item.meal} times={item.times} />;

/** Opened with the `date` that it logs to, and from the logger with the `heldId` of its draft. */
const PastMealsScreen = ({ navigation }) => {
  const [query, setQuery] = useState('');
  const { families, meals, loadMore } = usePastMeals(query);
  const searching = query.trim() !== '';
  const header = (
    <View style={layout.stack}>
      <SearchField label="Search past meals" placeholder="Search meals and recipes" onSearch={setQuery} />
      <RecipeList families={families} searching={searching} />
      <SectionTitle>Meals</SectionTitle>
    </View>
  );
  const emptyText = searching
    ? 'No earlier meal has those words.'
    : 'Meals that you save are listed here, ready to use again.';
  return (
    <Page
      title="Past meals"
      scroll={false}
      action={
        <Button
          kind="link"
          title="New recipe"
          onPress={() => navigation.navigate('RecipeEditor', { asRecipe: true })}
        />
      }
    >
      <PageList
        data={meals}
        keyExtractor={({ meal }) => meal.id}
        renderItem={renderMeal}
        ListHeaderComponent={header}
        ListEmptyComponent={meals && <EmptyState icon="restaurant-outline" text={emptyText} />}
        onEndReached={loadMore}
        initialNumToRender={families.length > 0 ? 4 : 7}
      />
    </Page>
  );
};

export default PastMealsScreen;
