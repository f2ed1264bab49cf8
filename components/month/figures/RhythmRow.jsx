import { plural, t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import { TARGET, radius, space, tint } from '../../../styles/tokens.js';
import { categoryName } from '../../../viewmodel/language/vocabulary.js';
import { countDays } from '../../../viewmodel/month/calendarWords.js';
import Touch from '../../common/Touch.jsx';
import DayMarks from './DayMarks.jsx';

const RhythmRow = ({ strip: { category, recorded, count }, length, selected, onPress }) => {
  const { categoryColors, type } = useTheme();
  const styles = useStyles();
  const color = categoryColors[category];
  const name = categoryName(category);
  return (
    <Touch
      label={plural(count, { one: `${name}, recorded on # day`, other: `${name}, recorded on # days` })}
      accessibilityHint={t`Shows it alone in the grid`}
      selected={selected}
      onPress={onPress}
      style={[styles.row, selected && { backgroundColor: tint(color) }]}
    >
      <View style={styles.words}>
        <Text style={[type.muted, styles.name, selected && styles.selected]}>{name}</Text>
        <Text style={type.muted}>{countDays(count)}</Text>
      </View>
      <DayMarks
        color={color}
        places={length}
        marks={Array.from({ length }, (_, place) => ({ place, recorded: recorded[place] }))}
      />
    </Touch>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: TARGET,
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: -space.s,
    paddingHorizontal: space.s,
    paddingVertical: 5,
    borderRadius: radius.control,
  },
  words: { flexDirection: 'row', justifyContent: 'space-between' },
  name: { color: colors.text },
  selected: { fontWeight: '700' },
}));

export default RhythmRow;
