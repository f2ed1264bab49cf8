import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { clockOf } from '../../model/basics/dates.js';
import { details, formatDate } from '../../model/basics/format.js';
import { PARTS_OF_DAY, ratingWord } from '../../model/basics/vocabulary.js';
import { CATEGORIES } from '../../model/diary/logTypes.js';
import { useTheme } from '../../styles/theme.js';
import { openEntry } from '../../viewmodel/common/routes.js';
import Icon from '../common/Icon.jsx';
import ListRow from '../common/ListRow.jsx';
import RatingIcon from '../mood/RatingIcon.jsx';

/** The entries and notes behind a point of one track. Each opens in its logger. */
const PointEntries = ({ track, point, dated }) => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <View role="group" aria-label={`${CATEGORIES[track]} entries, ${point.name}`}>
      {point.entries.map((entry) => {
        const rating = entry[track];
        const when = details(
          dated && formatDate(entry.date, 'EEE'),
          clockOf(entry.time),
          PARTS_OF_DAY[entry.partOfDay],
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
            title={rating == null ? 'Note' : `${ratingWord(track, rating)}, ${rating} of 5`}
            detail={[when, entry.note].filter(Boolean).join('\n')}
            onPress={() => openEntry(navigation, 'mood', entry)}
          />
        );
      })}
    </View>
  );
};

export default PointEntries;
