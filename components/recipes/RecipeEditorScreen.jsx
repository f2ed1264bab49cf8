import { useLayoutEffect, useRef, useState } from 'react';
import { Text, View } from 'react-native';
import { layout, type } from '../../styles/shared.js';
import { currentDraft, setDraftAside, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import { recipeFormFor, saveRecipeDraft, typeRecipeFields } from '../../viewmodel/recipes/recipes.js';
import { useOpenMeal } from '../../viewmodel/meal/useOpenMeal.js';
import Field from '../common/Field.jsx';
import Page from '../common/Page.jsx';
import DeleteMealButton from '../meal/DeleteMealButton.jsx';
import DraftItems from '../meal/DraftItems.jsx';
import FoodTabs, { useFoodTabs } from '../meal/FoodTabs.jsx';
import MealFooter from '../meal/MealFooter.jsx';

const checkFields = ({ editsRecipeId, recipeFields }) => recipeFormFor(editsRecipeId).safeParse(recipeFields);

const RecipeFields = ({ showProblems }) => {
  const fields = useMealDraft((state) => state.draft.recipeFields);
  const editsRecipeId = useMealDraft((state) => state.draft.editsRecipeId);
  const issues = showProblems ? checkFields({ editsRecipeId, recipeFields: fields }).error?.issues : null;
  const bind = (name) => ({
    value: fields[name],
    onChangeText: (text) => typeRecipeFields({ ...fields, [name]: text }),
    problem: issues?.find((issue) => issue.path[0] === name)?.message,
  });
  return (
    <>
      <Field label="Recipe name" {...bind('name')} />
      <View style={[layout.row, { alignItems: 'flex-start' }]}>
        <Field
          label="Servings it makes"
          placeholder="1"
          inputMode="decimal"
          style={layout.fill}
          {...bind('servings')}
        />
        <Field
          label="Cooked weight g"
          placeholder="Optional"
          inputMode="decimal"
          style={layout.fill}
          {...bind('cookedGrams')}
        />
      </View>
      <Text style={type.muted}>List the ingredients for the whole recipe. Weights are taken as raw.</Text>
    </>
  );
};

const Editor = ({ title, onDone }) => {
  const scrollRef = useRef(null);
  const tabs = useFoodTabs();
  const [refused, setRefused] = useState(false);
  const handleSave = async () => {
    const { data: fields } = checkFields(currentDraft());
    if (!fields) {
      setRefused(true);
      scrollRef.current.scrollTo({ y: 0 });
    } else if (tabs.readyToSave() && (await saveRecipeDraft(fields))) onDone();
  };
  return (
    <Page title={title} scrollRef={scrollRef} footer={<MealFooter title="Save recipe" onSave={handleSave} />}>
      <RecipeFields showProblems={refused} />
      <FoodTabs tabs={tabs} scrollRef={scrollRef} />
      <DraftItems />
      <DeleteMealButton />
    </Page>
  );
};

/** The meal editor, writing a recipe. A meal that is open below waits until this closes. */
const RecipeEditorScreen = ({ navigation, route }) => {
  // Before useOpenMeal's own layout effect puts the recipe in the draft's place.
  useLayoutEffect(setDraftAside, []);
  const opened = useOpenMeal(route.params);
  const isRecipe = useMealDraft((state) => state.draft?.editsRecipeId != null);
  const title = route.params.recipeId ? 'Edit recipe' : route.params.draftId ? 'Recipe' : 'New recipe';
  return opened && isRecipe ? <Editor title={title} onDone={() => navigation.goBack()} /> : <Page title={title} />;
};

export default RecipeEditorScreen;
