import { useNavigation } from '@react-navigation/native';
import { LOG_TYPES } from '../../model/diary/logTypes.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { openEntry } from '../../viewmodel/common/routes.js';
import { useTags } from '../../viewmodel/find/tags.js';
import IconCircle from '../common/IconCircle.jsx';
import ListRow from '../common/ListRow.jsx';
import LogAgainButton from '../recipes/LogAgainButton.jsx';
import { entryWords } from './entryWords.js';

/** Any entry but a meal, which opens its logger. */
const EntryRow = ({ kind, entry, brief, divided }) => {
  const navigation = useNavigation();
  const { category, title, detail } = entryWords(kind, entry, useFormat(), brief, useTags());
  return (
    <ListRow
      divided={divided}
      start={<IconCircle category={category} />}
      title={title}
      detail={detail}
      onPress={() => openEntry(navigation, kind, entry)}
      action={LOG_TYPES[kind].repeatable && <LogAgainButton kind={kind} entry={entry} name={title} />}
    />
  );
};

export default EntryRow;
