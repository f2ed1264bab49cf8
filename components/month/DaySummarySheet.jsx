import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { details } from '../../model/basics/format.js';
import { LENSES, isRating } from '../../model/diary/month/lenses.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { dateTitle } from '../../viewmodel/month/calendarWords.js';
import { describeRange } from '../../viewmodel/month/dayWords.js';
import Button from '../common/Button.jsx';
import GradeMixBar from '../common/GradeMixBar.jsx';
import IconCircle from '../common/IconCircle.jsx';
import Sheet from '../common/Sheet.jsx';
import StatusChoice from '../day/StatusChoice.jsx';
import { tileFaces } from '../day/tileFaces.js';

/** The words of Day's tiles, but a whole day's range of ratings where a tile has the latest. */
const describe = (summary, { category, empty, value, unit, detail, params }) => {
  if (isRating(category)) return describeRange(category, summary[category]);
  const amount = !empty && [value, unit].filter(Boolean).join(' ');
  return (category === 'steps' || params ? amount : details(amount, detail)) || t`Logged`;
};

const DaySummarySheet = ({ monthDay: { date, day, summary, figures }, onOpen, onClose }) => {
  const { type } = useTheme();
  const faces = tileFaces({ day, summary }, useFormat());
  const mix = LENSES.grades.read(figures);
  return (
    <Sheet
      title={dateTitle(date)}
      onClose={onClose}
      footer={<Button title={t`Open day`} onPress={() => onOpen(date)} />}
    >
      <StatusChoice date={date} status={summary.status} />
      <Text style={type.muted}>{t`The status is a note for yourself. It changes no figure.`}</Text>
      {figures.logged.length === 0 && <Text style={type.body}>{t`Nothing logged on this day.`}</Text>}
      {figures.logged.map((category) => (
        <View key={category} accessible style={layout.row}>
          <IconCircle category={category} size={30} />
          <View style={[layout.spread, layout.fill]}>
            <Text style={type.strong}>{faces[category].title}</Text>
            <Text style={[type.body, layout.shrink]}>{describe(summary, faces[category])}</Text>
          </View>
        </View>
      ))}
      {mix && <GradeMixBar mix={mix} />}
    </Sheet>
  );
};

export default DaySummarySheet;
