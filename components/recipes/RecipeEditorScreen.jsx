import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { scrollPage } from '../../viewmodel/common/appearance.js';
import { useMeal, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import { recipeFormFor, saveRecipeDraft, typeRecipeFields } from '../../viewmodel/recipes/recipeEditor.js';
import Field from '../common/Field.jsx';
import FieldPair from '../common/FieldPair.jsx';
import DraftPage from '../common/DraftPage.jsx';
import ResumedCard from '../common/ResumedCard.jsx';
import DeleteMealButton from '../meal/DeleteMealButton.jsx';
import DraftItems from '../meal/DraftItems.jsx';
import FoodTabs, { useFoodTabs } from '../meal/FoodTabs.jsx';
import MealFooter from '../meal/MealFooter.jsx';
import OpenMeal from '../meal/OpenMeal.jsx';

const checkFields = ({ editsRecipeId, recipeFields }) => recipeFormFor(editsRecipeId).safeParse(recipeFields);

const RecipeFields = ({ showProblems }) => {
  const { type } = useTheme();
  const meal = useMeal();
  const fields = useMealDraft((draft) => draft.recipeFields);
  const editsRecipeId = useMealDraft((draft) => draft.editsRecipeId);
  const issues = showProblems ? checkFields({ editsRecipeId, recipeFields: fields }).error?.issues : null;
  const bind = (name) => ({
    value: fields[name],
    onChangeText: (text) => typeRecipeFields(meal, { ...fields, [name]: text }),
    problem: issues?.find((issue) => issue.path[0] === name)?.message,
  });
  return (
    <>
      <Field label="Recipe name" {...bind('name')} />
      <FieldPair>
        <Field
          label="Servings it makes"
          placeholder="1"
          inputMode="decimal"

          {...bind('servings')}
        />
        <Field
          label="Cooked weight g"
          placeholder="Optional"
          inputMode="decimal"

          {...bind('cookedGrams')}
        />
      </FieldPair>
      <Text style={type.muted}>List the ingredients for the whole recipe. Weights are taken as raw.</Text>
    </>
  );
};

const Editor = ({ title }) => {
  const navigation = useNavigation();
  const meal = useMeal();
  const scrollRef = useRef(null);
  const tabs = useFoodTabs();
  const [refused, setRefused] = useState(false);
  const handleSave = async () => {
    const { data: fields } = checkFields(meal.current());
    if (!fields) {
      setRefused(true);
      scrollPage(scrollRef, 0);
    } else if (tabs.readyToSave() && (await saveRecipeDraft(meal, fields))) navigation.goBack();
  };
  return (
    <DraftPage
      draft={meal}
      title={title}
      scrollRef={scrollRef}
      footer={<MealFooter title="Save recipe" onSave={handleSave} />}
    >
      <ResumedCard draft={meal} changes={meal.original != null} onDiscarded={navigation.goBack} />
      <RecipeFields showProblems={refused} />
      <FoodTabs tabs={tabs} scrollRef={scrollRef} />
      <DraftItems />
      <DeleteMealButton />
    </DraftPage>
  );
};

/** The meal editor, writing a recipe. */
const RecipeEditorScreen = ({ route: { params } }) => (
  <OpenMeal title={params.recipeId ? 'Edit recipe' : params.draftId ? 'Recipe' : 'New recipe'} Editor={Editor} />
);

export default RecipeEditorScreen;
