import { t } from '@lingui/core/macro';
import { StyleSheet, Text, View } from 'react-native';
import { dateOf } from '../../model/basics/dates.js';
import { details } from '../../model/basics/format.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { useToday } from '../../viewmodel/common/today.js';
import { dayName } from '../../viewmodel/language/phrases.js';
import Icon from '../common/Icon.jsx';

const states = () => ({
  queued: { icon: 'time-outline', words: t`Queued` },
  sent: { icon: 'checkmark-circle-outline', words: t`Sent` },
  failed: { icon: 'refresh-outline', words: t`Failed, will try again` },
});

const FeedbackRow = ({ row, divided }) => {
  const { colors, surface, type } = useTheme();
  const today = useToday();
  const { icon, words } = states()[row.state];
  return (
    <View style={[layout.row, styles.row, divided && surface.divided]}>
      <Icon name={icon} size={20} color={colors.muted} />
      <View style={layout.fill}>
        <Text style={type.body} numberOfLines={3}>
          {row.text}
        </Text>
        <Text style={type.muted}>{details(words, dayName(dateOf(new Date(row.createdAt)), today))}</Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ row: { paddingVertical: space.s } });

export default FeedbackRow;
