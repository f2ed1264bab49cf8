import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { layout } from '../../styles/shared.js';
import { space } from '../../styles/tokens.js';
import { useInsights } from '../../viewmodel/insights/insights.js';
import Button from '../common/Button.jsx';
import Page from '../common/Page.jsx';
import Segments from '../common/Segments.jsx';
import InsightCards from './InsightCards.jsx';
import PeriodHeader from './PeriodHeader.jsx';

const InsightsScreen = ({ navigation }) => {
  const { span, setSpan, date, heading, shown, step, showToday } = useInsights();
  const month = <Button kind="link" title={t`Month`} onPress={() => navigation.navigate('Month', { date })} />;
  return (
    <Page title={t`Insights`} action={month}>
      <Segments options={{ day: t`Day`, week: t`Week` }} value={span} onChange={setSpan} />
      <PeriodHeader {...heading} onStep={step} />
      {!heading.isCurrent && (
        <View style={[layout.row, { justifyContent: 'center', marginVertical: -space.s }]}>
          <Button kind="link" title={span === 'day' ? t`Back to today` : t`Back to this week`} onPress={showToday} />
        </View>
      )}
      {shown && <InsightCards {...shown} />}
    </Page>
  );
};

export default InsightsScreen;
