import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { readNumber } from '../../model/basics/numbers.js';
import { layout } from '../../styles/shared.js';
import { space, TARGET } from '../../styles/tokens.js';
import { scrollPage } from '../../viewmodel/common/appearance.js';
import { useMeal, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import { takeInRecipeText } from '../../viewmodel/recipes/paste.js';
import { checkRecipeFields, saveRecipeDraft } from '../../viewmodel/recipes/recipeEditor.js';
import Button from '../common/Button.jsx';
import DraftPage from '../common/DraftPage.jsx';
import ResumedCard from '../common/ResumedCard.jsx';
import SectionTitle from '../common/SectionTitle.jsx';
import DeleteMealButton from '../meal/logger/DeleteMealButton.jsx';
import DraftItems from '../meal/logger/DraftItems.jsx';
import FoodTabs, { useFoodTabs } from '../meal/logger/FoodTabs.jsx';
import MealFooter from '../meal/logger/MealFooter.jsx';
import OpenMeal from '../meal/OpenMeal.jsx';
import MethodFields from './editor/MethodFields.jsx';
import RecipeFacts from './editor/RecipeFacts.jsx';
import RecipeText from './editor/RecipeText.jsx';

/** The ways to add stand at the top while they are in use, and give way to the name once the text is read. */
const Editor = ({ title }) => {
  const navigation = useNavigation();
  const meal = useMeal();
  const scrollRef = useRef(null);
  const tabs = useFoodTabs();
  const hasItems = useMealDraft((draft) => draft.items.length > 0);
  const hasPendingInput = useMealDraft((draft) => draft.sourceText != null || draft.quickAdd != null);
  const servings = useMealDraft((draft) => readNumber(draft.recipeFields.servings).value ?? null);
  const [keptOpen, setKeptOpen] = useState(!hasItems);
  const [refusedText, setRefusedText] = useState(null);
  const [refused, setRefused] = useState(false);
  const adding = keptOpen || hasPendingInput || !hasItems;
  const handleOpen = (tab) => {
    tabs.setTab(tab);
    setKeptOpen(true);
    scrollPage(scrollRef, 0);
  };
  const handleParse = () => {
    const taken = takeInRecipeText(meal);
    setRefusedText(taken ? null : meal.current().sourceText);
    if (taken) setKeptOpen(false);
    else handleOpen('describe');
    return taken;
  };
  const handleSave = async () => {
    if (!handleParse()) return;
    const { data: fields } = checkRecipeFields(meal.current());
    setRefused(!fields);
    if (!fields || !tabs.readyToSave()) scrollPage(scrollRef, 0);
    else if (await saveRecipeDraft(meal, fields)) navigation.goBack();
  };
  return (
    <DraftPage
      draft={meal}
      title={title}
      scrollRef={scrollRef}
      footer={<MealFooter title={t`Save recipe`} servings={servings} onSave={handleSave} />}
    >
      <ResumedCard draft={meal} changes={meal.original != null} onDiscarded={navigation.goBack} />
      {adding && (
        <FoodTabs
          tabs={tabs}
          scrollRef={scrollRef}
          describe={<RecipeText refusedText={refusedText} onParse={handleParse} />}
        />
      )}
      <RecipeFacts showProblems={refused} />
      {hasItems && (
        <View style={[layout.spread, { minHeight: TARGET, marginVertical: -space.s, flexWrap: 'wrap' }]}>
          <SectionTitle>{t`Ingredients`}</SectionTitle>
          {!adding && <Button kind="link" title={t`Edit the text`} onPress={() => handleOpen('describe')} />}
        </View>
      )}
      <DraftItems />
      {!adding && <Button kind="secondary" title={t`Add an ingredient`} onPress={() => handleOpen('search')} />}
      <MethodFields />
      <DeleteMealButton />
    </DraftPage>
  );
};

/** The meal editor, writing a recipe. */
const RecipeEditorScreen = ({ route: { params } }) => (
  <OpenMeal title={params.recipeId ? t`Edit recipe` : params.draftId ? t`Recipe` : t`New recipe`} Editor={Editor} />
);

export default RecipeEditorScreen;
