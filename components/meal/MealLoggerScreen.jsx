import { useRef } from 'react';
import { saveMeal } from '../../viewmodel/meal/mealActions.js';
import { currentDraft, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import { leaveToDay } from '../../viewmodel/common/routes.js';
import { useOpenMeal } from '../../viewmodel/meal/useOpenMeal.js';
import Button from '../common/Button.jsx';
import Page from '../common/Page.jsx';
import WaitingPage from '../common/WaitingPage.jsx';
import RecipePanel from '../recipes/RecipePanel.jsx';
import DeleteMealButton from './DeleteMealButton.jsx';
import DraftItems from './DraftItems.jsx';
import FoodTabs, { useFoodTabs } from './FoodTabs.jsx';
import { FieldsInError, useLiveFields } from './LiveNumber.jsx';
import MealFooter from './MealFooter.jsx';
import MealWhen from './MealWhen.jsx';
import ResumeOffer from './ResumeOffer.jsx';

const titleFor = (savedMealId) => (savedMealId ? 'Edit meal' : 'Log a meal');

const Logger = ({ navigation }) => {
  const savedMealId = useMealDraft((state) => state.draft.editsMealId);
  const scrollRef = useRef(null);
  const tabs = useFoodTabs();
  const { fields, allValid } = useLiveFields();
  const handleSave = async () => {
    if (allValid() && tabs.readyToSave() && (await saveMeal()))
      leaveToDay(navigation, currentDraft().date, savedMealId ?? currentDraft().id);
  };
  const handlePastMeals = () => navigation.push('PastMeals', { date: currentDraft().date, intoDraft: true });
  return (
    <Page
      title={titleFor(savedMealId)}
      scrollRef={scrollRef}
      action={<Button kind="link" title="Past meals" onPress={handlePastMeals} />}
      footer={<MealFooter title="Save meal" onSave={handleSave} />}
    >
      <MealWhen />
      <FoodTabs tabs={tabs} scrollRef={scrollRef} />
      <ResumeOffer />
      <DraftItems />
      <FieldsInError value={fields}>
        <RecipePanel />
      </FieldsInError>
      <DeleteMealButton />
    </Page>
  );
};

const MealLoggerScreen = ({ navigation, route }) => {
  const opened = useOpenMeal(route.params);
  // While a recipe is written on a screen above, the open draft is that one's.
  const draftId = useMealDraft(({ draft }) => (draft?.editsRecipeId ? null : draft?.id));
  return opened && draftId ? (
    <Logger key={draftId} navigation={navigation} />
  ) : (
    <WaitingPage title={titleFor(route.params.entryId)} />
  );
};

export default MealLoggerScreen;
