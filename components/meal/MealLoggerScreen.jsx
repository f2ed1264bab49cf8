import { useState } from 'react';
import { saveMeal, saveObstacle } from '../../viewmodel/mealActions.js';
import { currentDraft, useMealDraft } from '../../viewmodel/mealDraft.js';
import { showNotice } from '../../viewmodel/notice.js';
import { leaveToDay } from '../../viewmodel/routes.js';
import { useOpenMeal } from '../../viewmodel/useOpenMeal.js';
import Button from '../common/Button.jsx';
import Page from '../common/Page.jsx';
import Segments from '../common/Segments.jsx';
import RecipePanel from '../recipes/RecipePanel.jsx';
import DeleteMealButton from './DeleteMealButton.jsx';
import DescribeTab from './DescribeTab.jsx';
import DraftItems from './DraftItems.jsx';
import MealFooter from './MealFooter.jsx';
import MealWhen from './MealWhen.jsx';
import QuickAddTab from './QuickAddTab.jsx';
import ResumeOffer from './ResumeOffer.jsx';
import SearchTab from './SearchTab.jsx';

const TABS = { describe: 'Describe', search: 'Search', quickAdd: 'Quick add' };

const OBSTACLES = {
  empty: 'There is nothing to save yet. Describe, search or quick add a food.',
  describe: 'The text is too long to save.',
  quickAdd: 'Quick add has a value to correct first.',
};

const Logger = ({ navigation }) => {
  const editing = useMealDraft((state) => state.draft.editsMealId != null);
  const [tab, setTab] = useState(() => (currentDraft().quickAdd ? 'quickAdd' : 'describe'));
  const [refusals, setRefusals] = useState(0);
  const handleSave = async () => {
    const obstacle = saveObstacle(currentDraft());
    if (!obstacle) {
      if (await saveMeal()) leaveToDay(navigation, currentDraft().date);
      return;
    }
    showNotice(OBSTACLES[obstacle]);
    if (obstacle in TABS) setTab(obstacle);
    setRefusals(refusals + 1);
  };
  return (
    <Page
      title={editing ? 'Edit meal' : 'Log a meal'}
      action={<Button kind="link" title="Past meals" onPress={() => navigation.navigate('PastMeals')} />}
      footer={<MealFooter title="Save meal" onSave={handleSave} />}
    >
      <MealWhen />
      <Segments options={TABS} value={tab} onChange={setTab} />
      {tab === 'describe' && <DescribeTab />}
      {tab === 'search' && <SearchTab />}
      {tab === 'quickAdd' && <QuickAddTab refusals={refusals} />}
      <ResumeOffer />
      <DraftItems />
      <RecipePanel />
      <DeleteMealButton />
    </Page>
  );
};

const MealLoggerScreen = ({ navigation, route }) => {
  const opened = useOpenMeal(route.params);
  const draftId = useMealDraft((state) => state.draft?.id);
  return opened && draftId ? (
    <Logger key={draftId} navigation={navigation} />
  ) : (
    <Page title={route.params.entryId ? 'Edit meal' : 'Log a meal'} />
  );
};

export default MealLoggerScreen;
