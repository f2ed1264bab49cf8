import { StyleSheet, View } from 'react-native';
import { choosePartOfDay } from '../../model/diary/forms/mood.js';
import { PARTS_OF_DAY, ratingWord } from '../../model/basics/vocabulary.js';
import { CATEGORIES } from '../../model/diary/logTypes.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { MOOD, useLoggedDay } from '../../viewmodel/loggers/loggers.js';
import Choice from '../common/Choice.jsx';
import EarlierEntries from '../loggers/EarlierEntries.jsx';
import EntryLogger from '../loggers/EntryLogger.jsx';
import NoteField from '../loggers/NoteField.jsx';
import RatingScale from '../loggers/RatingScale.jsx';
import RatingIcon from './RatingIcon.jsx';

const TRACKS = ['mood', 'energy'];

const markOf = (entry) => {
  const rated = TRACKS.filter((track) => entry[track] != null);
  if (rated.length === 0) return null;
  return (
    <View style={styles.marks}>
      {rated.map((track) => (
        <RatingIcon key={track} track={track} rating={entry[track]} size={rated.length > 1 ? 22 : 28} />
      ))}
    </View>
  );
};

const TrackScale = ({ track, value, onChange }) => {
  const { categoryColors } = useTheme();
  return (
    <RatingScale
      title={CATEGORIES[track]}
      color={categoryColors[track]}
      wordOf={(rating) => ratingWord(track, rating)}
      markOf={(rating, color) => <RatingIcon track={track} rating={rating} color={color} size={30} />}
      value={value}
      onChange={(rating) => onChange({ [track]: rating })}
    />
  );
};

const MoodFields = ({ form }) => {
  const { fields, change, opened } = form;
  const day = useLoggedDay(fields.date);
  return (
    <>
      {TRACKS.map((track) => (
        <TrackScale key={track} track={track} value={fields[track]} onChange={change} />
      ))}
      <Choice
        label="Part of day"
        oneRow
        options={PARTS_OF_DAY}
        value={fields.partOfDay}
        clearable
        onChange={(part) => change(choosePartOfDay(fields, part, opened))}
      />
      <NoteField form={form} />
      <EarlierEntries opened={form.opened} kind="mood" entries={day?.moods} markOf={markOf} />
    </>
  );
};

const MoodScreen = () => <EntryLogger logger={MOOD} Fields={MoodFields} />;

const styles = StyleSheet.create({ marks: { width: 36, alignItems: 'center', gap: space.xs } });

export default MoodScreen;
