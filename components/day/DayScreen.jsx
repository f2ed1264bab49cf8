import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { Dimensions, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { scrollPage } from '../../viewmodel/common/appearance.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { useDayStep, useDayView } from '../../viewmodel/day/day.js';
import { useStepGoal } from '../../viewmodel/settings/settings.js';
import BelowFold from '../common/BelowFold.jsx';
import EmptyState from '../common/EmptyState.jsx';
import Page from '../common/Page.jsx';
import Swipe from '../common/Swipe.jsx';
import LogAgainChips from '../recipes/LogAgainChips.jsx';
import DayHeader from './DayHeader.jsx';
import DayTiles from './DayTiles.jsx';
import StatusChip from './StatusChip.jsx';
import { emptyDayText, tileFaces } from './tileFaces.js';
import Timeline from './Timeline.jsx';
import UnfinishedList from './UnfinishedList.jsx';

const DayScreen = ({ navigation, route }) => {
  const { date: wanted, mealId } = route.params;
  const scrollRef = useRef(null);
  const scrolledFor = useRef(null);
  const view = useDayView(wanted);
  const date = view?.date ?? wanted;
  const format = useFormat();
  const stepGoal = useStepGoal();
  const handleStep = useDayStep(wanted, (next) => navigation.setParams({ date: next, mealId: undefined }));
  const onDate = (draft) => draft.date === date;
  const handleSavedMealPlaced = ({ nativeEvent: { layout: place } }) => {
    if (scrolledFor.current === route.params) return;
    scrolledFor.current = route.params;
    if (place.y > Dimensions.get('window').height / 2) scrollPage(scrollRef, place.y);
  };
  return (
    <Page title={t`Day`} header={<DayHeader date={date} onStep={handleStep} besideBack />} scrollRef={scrollRef}>
      <Swipe testID="day-swipe" onStep={handleStep} style={layout.stack}>
        {view && (
          <>
            <DayTiles faces={tileFaces(view, format, stepGoal)} date={date} />
            <UnfinishedList mealDrafts={view.mealDrafts.filter(onDate)} formDrafts={view.formDrafts.filter(onDate)} />
            {view.timeline.length === 0 && <EmptyState icon="sunny-outline" text={emptyDayText()} />}
            <Timeline entries={view.timeline} watchedId={mealId} onPlaced={handleSavedMealPlaced} />
          </>
        )}
      </Swipe>
      {view && (
        <BelowFold>
          <LogAgainChips date={date} />
          <View style={layout.wrap}>
            <StatusChip date={date} status={view.day.status} spelledOut />
          </View>
        </BelowFold>
      )}
    </Page>
  );
};

export default DayScreen;
