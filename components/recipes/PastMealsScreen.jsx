import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { LIMITS } from '../../model/diary/vocabulary.js';
import { layout } from '../../styles/shared.js';
import { usePastMeals } from '../../viewmodel/pastMeals.js';
import Button from '../common/Button.jsx';
import EmptyState from '../common/EmptyState.jsx';
import Field from '../common/Field.jsx';
import Page from '../common/Page.jsx';
import SectionTitle from '../common/SectionTitle.jsx';
import PastMealRow from './PastMealRow.jsx';
import RecipeList from './RecipeList.jsx';

const renderMeal = ({ item }) => <PastMealRow meal={item.meal} times={item.times} />;

/** Opened with the `date` that it logs to, and with `intoDraft` from the logger. */
const PastMealsScreen = ({ navigation }) => {
  const [query, setQuery] = useState('');
  const { families, meals, loadMore } = usePastMeals(query);
  const searching = query.trim() !== '';
  const header = (
    <View style={layout.stack}>
      <Field
        label="Search past meals"
        caption={null}
        placeholder="Search meals and recipes"
        inputMode="search"
        autoCorrect={false}
        maxLength={LIMITS.name}
        value={query}
        onChangeText={setQuery}
      />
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
      <FlatList
        data={meals}
        keyExtractor={({ meal }) => meal.id}
        renderItem={renderMeal}
        ListHeaderComponent={header}
        ListEmptyComponent={meals && <EmptyState icon="restaurant-outline" text={emptyText} />}
        onEndReached={loadMore}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.content}
      />
    </Page>
  );
};

export default PastMealsScreen;
