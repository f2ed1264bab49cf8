import { t } from '@lingui/core/macro';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { stillToCome } from '../../../viewmodel/month/calendarWords.js';
import { yearNote } from '../../../viewmodel/month/lensWords.js';
import { useYearView } from '../../../viewmodel/month/year.js';
import BelowFold from '../../common/BelowFold.jsx';
import GridCard from '../calendar/GridCard.jsx';
import LensCard from '../figures/LensCard.jsx';
import LensKey from '../lenses/LensKey.jsx';
import MonthRows from './MonthRows.jsx';
import YearGrid from './YearGrid.jsx';

const explainEmpty = ({ year, months }) =>
  months[0].toCome ? stillToCome(year) : t`Nothing logged in ${year}. Tap a month to open it.`;

const YearTab = ({ year, lens, onStep, onOpen }) => {
  const { largeText, surface, type } = useTheme();
  const format = useFormat();
  const view = useYearView(year, lens);
  const figures = view.months.flatMap((month) => month.figures);
  const recorded = figures.some(({ logged }) => logged.length > 0);
  return (
    <>
      {view.isRead && !recorded && <Text style={[type.muted, type.centred]}>{explainEmpty(view)}</Text>}
      <GridCard testID="year-swipe" onStep={onStep}>
        <YearGrid view={view} lens={lens} onOpen={onOpen} />
        {recorded && (
          <View style={[surface.divided, styles.key]}>
            <LensKey lens={lens} note={yearNote(lens, format)} />
          </View>
        )}
      </GridCard>
      <BelowFold>
        {view.isRead && largeText && <MonthRows months={view.months} lens={lens} onOpen={onOpen} />}
        {recorded && <LensCard lens={lens} period={String(view.year)} figures={figures} />}
      </BelowFold>
    </>
  );
};

const styles = StyleSheet.create({ key: { gap: space.s, paddingTop: space.m } });

export default YearTab;
