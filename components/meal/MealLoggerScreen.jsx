import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { draftKey } from '../../model/meals/draft.js';
import { saveMeal } from '../../viewmodel/meal/mealActions.js';
import { useMeal, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import { leaveToDay } from '../../viewmodel/common/routes.js';
import Button from '../common/Button.jsx';
import DraftPage from '../common/DraftPage.jsx';
import ResumedCard from '../common/ResumedCard.jsx';
import RecipePanel from '../recipes/RecipePanel.jsx';
import DeleteMealButton from './DeleteMealButton.jsx';
import DraftItems from './DraftItems.jsx';
import FoodTabs, { useFoodTabs } from './FoodTabs.jsx';
import { FieldsInError, useLiveFields } from './LiveNumber.jsx';
import MealFooter from './MealFooter.jsx';
import MealWhen from './MealWhen.jsx';
import OpenMeal from './OpenMeal.jsx';
import ResumeOffer from './ResumeOffer.jsx';

const titleFor = (savedMealId) => (savedMealId ? 'Edit meal' : 'Log a meal');

const Logger = () => {
  const navigation = useNavigation();
  const meal = useMeal();
  const savedMealId = useMealDraft((draft) => draft.editsMealId);
  const scrollRef = useRef(null);
  const tabs = useFoodTabs();
  const { fields, allValid } = useLiveFields();
  const handleSave = async () => {
    if (allValid() && tabs.readyToSave() && (await saveMeal(meal)))
      leaveToDay(navigation, meal.current().date, draftKey(meal.current()));
  };
  const handlePastMeals = () => navigation.push('PastMeals', { date: meal.current().date, heldId: meal.id });
  return (
    <DraftPage
      draft={meal}
      title={titleFor(savedMealId)}
      scrollRef={scrollRef}
      action={<Button kind="link" title="Past meals" onPress={handlePastMeals} />}
      footer={<MealFooter title="Save meal" onSave={handleSave} />}
    >
      <ResumedCard draft={meal} changes={savedMealId != null} onDiscarded={navigation.goBack} />
      <MealWhen />
      <FoodTabs tabs={tabs} scrollRef={scrollRef} />
      <ResumeOffer />
      <DraftItems />
      <FieldsInError value={fields}>
        <RecipePanel />
      </FieldsInError>
      <DeleteMealButton />
    </DraftPage>
  );
};

const MealLoggerScreen = ({ route }) => <OpenMeal title={titleFor(route.params.entryId)} Editor={Logger} />;

export default MealLoggerScreen;
