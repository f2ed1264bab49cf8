import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { clockOf } from '../../../model/basics/dates.js';
import { details, formatClock, formatDate } from '../../../model/basics/format.js';
import { useTheme } from '../../../styles/theme.js';
import { openEntry } from '../../../viewmodel/common/routes.js';
import { tagsText } from '../../../viewmodel/find/tagWords.js';
import { useTags } from '../../../viewmodel/find/tags.js';
import { partOfDayName, ratingWord } from '../../../viewmodel/language/vocabulary.js';
import Icon from '../../common/Icon.jsx';
import ListRow from '../../common/ListRow.jsx';
import RatingIcon from '../../mood/RatingIcon.jsx';

/** The entries and notes behind a point of one track. Each opens in its logger. */
const PointEntries = ({ track, point, dated }) => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const tags = useTags();
  const period = point.name;
  return (
    <View role="group" aria-label={track === 'mood' ? t`Mood entries, ${period}` : t`Energy entries, ${period}`}>
      {point.entries.map((entry) => {
        const rating = entry[track];
        const word = ratingWord(track, rating);
        const when = details(
          dated && formatDate(entry.date, 'EEE'),
          formatClock(clockOf(entry.time)),
          partOfDayName(entry.partOfDay),
        );
        return (
          <ListRow
            key={entry.id}
            divided
            start={
              rating == null ? (
                <Icon name="document-text-outline" size={28} color={colors.muted} />
              ) : (
                <RatingIcon track={track} rating={rating} />
              )
            }
            title={rating == null ? t`Note` : t`${word}, ${rating} of 5`}
            detail={[when, tagsText(tags, entry.tagIds), entry.note].filter(Boolean).join('\n')}
            onPress={() => openEntry(navigation, 'mood', entry)}
          />
        );
      })}
    </View>
  );
};

export default PointEntries;
