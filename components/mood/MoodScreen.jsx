import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { TRACKS } from '../../model/basics/vocabulary.js';
import { choosePartOfDay } from '../../model/diary/forms/mood.js';
import { tagIdsIn, tagsField } from '../../model/diary/tags.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { MOOD, useLoggedDay } from '../../viewmodel/loggers/loggers.js';
import { categoryName, partOfDayNames, ratingWord } from '../../viewmodel/language/vocabulary.js';
import Choice from '../common/Choice.jsx';
import EarlierEntries from '../loggers/EarlierEntries.jsx';
import EntryLogger from '../loggers/EntryLogger.jsx';
import NoteField from '../loggers/NoteField.jsx';
import RatingScale from '../loggers/RatingScale.jsx';
import RatingIcon from './RatingIcon.jsx';
import TagChoice from './TagChoice.jsx';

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
      title={categoryName(track)}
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
        label={t`Part of day`}
        oneRow
        options={partOfDayNames()}
        value={fields.partOfDay}
        clearable
        onChange={(part) => change(choosePartOfDay(fields, part, opened))}
      />
      <TagChoice tagIds={tagIdsIn(fields.tags)} onChange={(ids) => change({ tags: tagsField(ids) })} />
      <NoteField form={form} />
      <EarlierEntries opened={form.opened} kind="mood" entries={day?.moods} markOf={markOf} />
    </>
  );
};

const MoodScreen = () => <EntryLogger logger={MOOD} Fields={MoodFields} />;

const styles = StyleSheet.create({ marks: { width: 36, alignItems: 'center', gap: space.xs } });

export default MoodScreen;
