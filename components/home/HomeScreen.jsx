import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { useDayStep, useDayView } from '../../viewmodel/day/day.js';
import { useReadAheadFromHome } from '../../viewmodel/home/home.js';
import { entriesText } from '../../viewmodel/language/phrases.js';
import { useStepGoal } from '../../viewmodel/settings/settings.js';
import { showOnHome, useHomeDate, useToday } from '../../viewmodel/common/today.js';
import Chip from '../common/Chip.jsx';
import Page from '../common/Page.jsx';
import Swipe from '../common/Swipe.jsx';
import DayHeader from '../day/DayHeader.jsx';
import StatusChip from '../day/StatusChip.jsx';
import { emptyDayText, tileFaces } from '../day/tileFaces.js';
import UnfinishedList from '../day/UnfinishedList.jsx';
import LogAgainChips from '../recipes/LogAgainChips.jsx';
import Quadrants from './Quadrants.jsx';
import StepsTile from './StepsTile.jsx';

const HomeScreen = ({ navigation }) => {
  const { type } = useTheme();
  const wanted = useHomeDate();
  const today = useToday();
  const view = useDayView(wanted);
  useReadAheadFromHome(wanted, today);
  const format = useFormat();
  const stepGoal = useStepGoal();
  const handleStep = useDayStep(wanted, showOnHome);
  if (!view) return <Page title={t`Home`} header={<DayHeader date={wanted} onStep={handleStep} />} />;
  const { date } = view;
  const faces = tileFaces(view, format, stepGoal);
  const entryCount = view.timeline.length;
  const entries = entriesText(entryCount);
  return (
    <Page title={t`Home`} header={<DayHeader date={date} onStep={handleStep} />}>
      <Swipe testID="home-swipe" onStep={handleStep} style={layout.stack}>
        <Quadrants faces={faces} date={date} />
        <StepsTile face={faces.steps} date={date} steps={view.summary.steps} goal={stepGoal} />
        {entryCount === 0 && <Text style={[type.muted, type.centred]}>{emptyDayText()}</Text>}
      </Swipe>
      <LogAgainChips date={date} />
      <View style={layout.wrap}>
        <StatusChip date={date} status={view.day.status} />
        <Chip
          title={entries}
          label={t`${entries}, open Day view`}
          icon="list"
          endIcon="chevron-forward"
          onPress={() => navigation.navigate('Day', { date })}
        />
        {date !== today && <Chip title={t`Back to today`} onPress={() => showOnHome(today)} />}
      </View>
      <UnfinishedList mealDrafts={view.mealDrafts} formDrafts={view.formDrafts} />
    </Page>
  );
};

export default HomeScreen;
