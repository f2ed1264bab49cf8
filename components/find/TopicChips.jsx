import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { toggled } from '../../model/basics/toggled.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import Chip from '../common/Chip.jsx';
import ChipScroller from '../common/ChipScroller.jsx';
import { topicName } from './findWords.js';

const TOPICS_A_STEP = 8;

const TopicChip = ({ name, ...props }) => <Chip title={name} label={t`Count only: ${name}`} {...props} />;

/** What the count is made of, such as apples and apple pie, to narrow it by. */
const TopicChips = ({ finder: { answer, search, context, change } }) => {
  const { type } = useTheme();
  const [count, setCount] = useState(TOPICS_A_STEP);
  if (answer.topics.length < 2 && search.topicIds.length === 0) return null;
  return (
    <View role="group" aria-label={t`Count only`} style={styles.group}>
      <Text style={type.muted}>{t`Count only`}</Text>
      <ChipScroller>
        {answer.topics.slice(0, count).map((topic, place) => (
          <TopicChip
            key={place}
            name={topicName(topic, context)}
            selected={search.topicIds.includes(topic.id)}
            onPress={() => change({ topicIds: toggled(search.topicIds, topic.id) })}
          />
        ))}
        {answer.topics.length > count && (
          <Chip title={t`More`} endIcon="chevron-forward" onPress={() => setCount(count + TOPICS_A_STEP)} />
        )}
      </ChipScroller>
    </View>
  );
};

const styles = StyleSheet.create({ group: { gap: space.xs } });

export default TopicChips;
