import { useRef, useState } from 'react';
import { View } from 'react-native';
import { space } from '../../styles/tokens.js';
import { scrollPage } from '../../viewmodel/common/appearance.js';
import { saveObstacle } from '../../viewmodel/meal/mealActions.js';
import { showNotice } from '../../viewmodel/common/notice.js';
import { useMeal } from '../../viewmodel/meal/mealDraft.js';
import Segments from '../common/Segments.jsx';
import DescribeTab from './DescribeTab.jsx';
import QuickAddTab from './QuickAddTab.jsx';
import SearchTab from './SearchTab.jsx';

const TABS = { describe: 'Describe', search: 'Search', quickAdd: 'Quick add' };

const OBSTACLES = {
  empty: 'There is nothing to save yet. Describe, search or quick add a food.',
  describe: 'The text is too long to save.',
  quickAdd: 'Quick add has a value to correct first.',
};

/** `readyToSave()` opens the tab that holds Save back, if one does, and says why. */
export const useFoodTabs = () => {
  const meal = useMeal();
  const [tab, setTab] = useState(() => (meal.current().quickAdd ? 'quickAdd' : 'describe'));
  const [refusals, setRefusals] = useState(0);
  const readyToSave = () => {
    const obstacle = saveObstacle(meal.current());
    if (!obstacle) return true;
    showNotice(OBSTACLES[obstacle]);
    if (obstacle in TABS) setTab(obstacle);
    setRefusals(refusals + 1);
    return false;
  };
  return { tab, setTab, refusals, readyToSave };
};

/** The three ways to add to the draft. */
const FoodTabs = ({ tabs: { tab, setTab, refusals }, scrollRef }) => {
  const top = useRef(0);
  // A keyboard or a short screen leaves little room, and the results need it.
  const handleNeedRoom = () => scrollPage(scrollRef, top.current - space.s);
  return (
    <>
      <View onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}>
        <Segments options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'describe' && <DescribeTab onNeedRoom={handleNeedRoom} />}
      {tab === 'search' && <SearchTab onFocus={handleNeedRoom} />}
      {tab === 'quickAdd' && <QuickAddTab refusals={refusals} />}
    </>
  );
};

export default FoodTabs;
