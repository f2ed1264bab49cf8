import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { space } from '../../../styles/tokens.js';
import { scrollPage } from '../../../viewmodel/common/appearance.js';
import { saveObstacle } from '../../../viewmodel/meal/mealActions.js';
import { showNotice } from '../../../viewmodel/common/notice.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import Segments from '../../common/Segments.jsx';
import DescribeTab from './DescribeTab.jsx';
import QuickAddTab from './QuickAddTab.jsx';
import SearchTab from '../search/SearchTab.jsx';

const tabNames = () => ({ describe: t`Describe`, search: t`Search`, quickAdd: t`Quick add` });

const obstacleWords = () => ({
  empty: t`There is nothing to save yet. Describe, search or quick add a food.`,
  describe: t`The text is too long to save.`,
  quickAdd: t`Quick add has a value to correct first.`,
});

/** `readyToSave()` opens the tab that holds Save back, if one does, and says why. */
export const useFoodTabs = () => {
  const meal = useMeal();
  const [tab, setTab] = useState(() => (meal.current().quickAdd ? 'quickAdd' : 'describe'));
  const [refusals, setRefusals] = useState(0);
  const readyToSave = () => {
    const obstacle = saveObstacle(meal.current());
    if (!obstacle) return true;
    showNotice(obstacleWords()[obstacle]);
    if (obstacle in tabNames()) setTab(obstacle);
    setRefusals(refusals + 1);
    return false;
  };
  return { tab, setTab, refusals, readyToSave };
};

/** The three ways to add to the draft. `describe` stands in for a meal's text box. */
const FoodTabs = ({ tabs: { tab, setTab, refusals }, scrollRef, describe }) => {
  const top = useRef(0);
  // A keyboard or a short screen leaves little room, and the results need it.
  const handleNeedRoom = () => scrollPage(scrollRef, top.current - space.s);
  return (
    <>
      <View onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}>
        <Segments options={tabNames()} value={tab} onChange={setTab} />
      </View>
      {tab === 'describe' && (describe ?? <DescribeTab />)}
      {tab === 'search' && <SearchTab onFocus={handleNeedRoom} />}
      {tab === 'quickAdd' && <QuickAddTab refusals={refusals} />}
    </>
  );
};

export default FoodTabs;
