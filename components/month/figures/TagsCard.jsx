import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { details } from '../../../model/basics/format.js';
import { daysByTag } from '../../../model/diary/month/lensFigures.js';
import { layout } from '../../../styles/shared.js';
import { useTags } from '../../../viewmodel/find/tags.js';
import { countDays } from '../../../viewmodel/month/calendarWords.js';
import Card from '../../common/Card.jsx';
import Chip from '../../common/Chip.jsx';

/** Counts alone: an average beside a tag would suggest that the one caused the other. */
const TagsCard = ({ days, onFind }) => {
  const tags = daysByTag(useTags(), days);
  if (tags.length === 0) return null;
  return (
    <Card title={t`Tags this month`}>
      <View style={layout.wrap}>
        {tags.map(({ id, name, dayCount }) => (
          <Chip
            key={id}
            title={details(name, countDays(dayCount))}
            label={`${name}, ${countDays(dayCount)}`}
            accessibilityHint={t`Finds these days`}
            onPress={() => onFind(id)}
          />
        ))}
      </View>
    </Card>
  );
};

export default TagsCard;
