import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { capitalise, details } from '../../model/basics/format.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { TARGET, space } from '../../styles/tokens.js';
import { useToday } from '../../viewmodel/common/today.js';
import { dayName } from '../../viewmodel/language/phrases.js';
import { categoryName, dayStatusName } from '../../viewmodel/language/vocabulary.js';
import GradeMixBar from '../common/GradeMixBar.jsx';
import Icon from '../common/Icon.jsx';
import Touch from '../common/Touch.jsx';
import { meanText, spreadText } from '../insights/ratings/ratingWords.js';

/** A day's name, with its grade mix, or with the one track that the Journal is narrowed to. A search shows neither. */
const DayHeading = ({ summary, show, searching }) => {
  const { colors, type } = useTheme();
  const navigation = useNavigation();
  const name = capitalise(dayName(summary.date, useToday()));
  const status = summary.status === 'open' ? null : dayStatusName(summary.status);
  const { gradeMix } = summary.meals;
  const ratings = show !== 'all' && !searching && summary[show];
  const hasMix = show === 'all' && !searching && Object.values(gradeMix).some((count) => count > 0);
  return (
    <View>
      <Touch
        label={[name, status, t({ message: 'open day', comment: 'Spoken action: opens this day' })]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('Day', { date: summary.date })}
        style={[layout.row, styles.name]}
      >
        <View style={[layout.spread, layout.fill]}>
          <Text style={[type.title, layout.shrink]}>{name}</Text>
          {status && <Text style={type.muted}>{status}</Text>}
        </View>
        <Icon name="chevron-forward" size={18} color={colors.muted} />
      </Touch>
      {hasMix && <GradeMixBar mix={gradeMix} />}
      {ratings && (
        <Text style={type.muted}>{details(`${categoryName(show)} ${meanText(ratings)}`, spreadText(ratings))}</Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ name: { minHeight: TARGET, marginTop: space.xs } });

export default memo(DayHeading);
