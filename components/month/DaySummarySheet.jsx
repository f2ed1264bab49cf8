import { Text, View } from 'react-native';
import { details } from '../../model/basics/format.js';
import { LENSES, describeRange } from '../../model/diary/lenses.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { useFormat } from '../../viewmodel/common/format.js';
import Button from '../common/Button.jsx';
import GradeMixBar from '../common/GradeMixBar.jsx';
import IconCircle from '../common/IconCircle.jsx';
import Sheet from '../common/Sheet.jsx';
import StatusChoice from '../day/StatusChoice.jsx';
import { tileFaces } from '../day/tileFaces.js';

/** The words of Day's tiles, but a whole day's range of ratings where a tile has the latest. */
const describe = (summary, { category, empty, value, unit, detail, params }) => {
  if (category === 'mood' || category === 'energy') return describeRange(category, LENSES[category].read(summary));
  const amount = !empty && [value, unit].filter(Boolean).join(' ');
  return (category === 'steps' || params ? amount : details(amount, detail)) || 'Logged';
};

const DaySummarySheet = ({ monthDay: { date, name, day, summary, categories }, onOpen, onClose }) => {
  const { type } = useTheme();
  const faces = tileFaces({ day, summary }, useFormat());
  const mix = LENSES.grades.read(summary);
  return (
    <Sheet title={name} onClose={onClose} footer={<Button title="Open day" onPress={() => onOpen(date)} />}>
      <StatusChoice date={date} status={summary.status} />
      <Text style={type.muted}>The status is a note for yourself. It changes no figure.</Text>
      {categories.length === 0 && <Text style={type.body}>Nothing logged on this day.</Text>}
      {categories.map((category) => (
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
