import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { formatDay } from '../../model/basics/format.js';
import { LOG_TYPES } from '../../model/diary/logTypes.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { useToday } from '../../viewmodel/common/today.js';
import { useTags } from '../../viewmodel/find/tags.js';
import Card from '../common/Card.jsx';
import IconCircle from '../common/IconCircle.jsx';
import ListRow from '../common/ListRow.jsx';
import SectionTitle from '../common/SectionTitle.jsx';
import { entryWords } from '../day/entryWords.js';

/** A day's saved entries under a new one, latest first. Each opens over the form, which stays as it is. */
const EarlierEntries = ({ opened, kind, entries, markOf }) => {
  const navigation = useNavigation();
  const today = useToday();
  const format = useFormat();
  const tags = useTags();
  if (opened.entry || !entries?.length) return null;
  const { date } = entries[0];
  const day = formatDay(date, today);
  return (
    <>
      <SectionTitle>{date === today ? t`Earlier today` : t`Logged on ${day}`}</SectionTitle>
      <Card list>
        {entries.toReversed().map((entry, index) => {
          const { category, title, detail } = entryWords(kind, entry, format, false, tags);
          return (
            <ListRow
              key={entry.id}
              divided={index > 0}
              start={markOf?.(entry) ?? <IconCircle category={category} />}
              title={title}
              detail={detail}
              onPress={() => navigation.push(LOG_TYPES[kind].route, { date, entryId: entry.id })}
            />
          );
        })}
      </Card>
    </>
  );
};

export default EarlierEntries;
