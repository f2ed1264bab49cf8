import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { LOG_TYPES } from '../../model/diary/logTypes.js';
import { openEntry } from '../../viewmodel/common/routes.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import Card from '../common/Card.jsx';
import IconCircle from '../common/IconCircle.jsx';
import ListRow from '../common/ListRow.jsx';
import LogAgainButton from '../recipes/LogAgainButton.jsx';
import { entryWords } from './entryWords.js';
import MealCard from './MealCard.jsx';

/** One entry of a timeline, which opens its logger. With `brief`, a meal names its items and a note is shortened. */
const EntryCard = ({ kind, entry, brief = false }) => {
  const navigation = useNavigation();
  const waterUnit = useSettings((settings) => settings.waterUnit);
  if (kind === 'meal') return <MealCard meal={entry} brief={brief} />;
  const { category, title, detail } = entryWords(kind, entry, { waterUnit, brief });
  return (
    <Card list>
      <ListRow
        start={<IconCircle category={category} />}
        title={title}
        detail={detail}
        onPress={() => openEntry(navigation, kind, entry)}
        action={LOG_TYPES[kind].repeatable && <LogAgainButton kind={kind} entry={entry} name={title} />}
      />
    </Card>
  );
};

export default memo(EntryCard);
