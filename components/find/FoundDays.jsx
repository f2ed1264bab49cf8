import { t } from '@lingui/core/macro';
import { StyleSheet, Text, View } from 'react-native';
import { capitalise } from '../../model/basics/format.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { useToday } from '../../viewmodel/common/today.js';
import { dayName } from '../../viewmodel/language/phrases.js';
import { monthName } from '../../viewmodel/month/calendarWords.js';
import BelowFold from '../common/BelowFold.jsx';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import Icon from '../common/Icon.jsx';
import Touch from '../common/Touch.jsx';
import { dayFactsText, foundText } from './findWords.js';

const FoundDay = ({ day, summary, what, tags, divided, onOpen }) => {
  const { colors, surface, type } = useTheme();
  const name = capitalise(dayName(day.date, useToday()));
  const facts = dayFactsText(day, summary, tags);
  return (
    <Touch
      testID="found-day"
      onPress={() => onOpen(day.date)}
      style={[layout.row, styles.row, divided && surface.divided]}
    >
      <View style={[layout.fill, styles.lines]}>
        <Text style={type.strong}>{name}</Text>
        {what !== '' && <Text style={type.body}>{what}</Text>}
        {facts !== '' && <Text style={type.muted}>{facts}</Text>}
      </View>
      <Icon name="chevron-forward" size={18} color={colors.muted} />
    </Touch>
  );
};

const Rows = ({ answer: { days, matches }, start = 0, end, context, ...props }) =>
  days
    .slice(start, end)
    .map(({ day, summary, found }, place) => (
      <FoundDay
        key={place}
        day={day}
        summary={summary}
        what={foundText(found, matches == null, context)}
        divided={start + place > 0}
        {...props}
      />
    ));

const ROWS_IN_SIGHT = 3;

/** The found days of the month on show. A month without any leads to the nearest that has some. */
const FoundDays = ({ finder: { answer, tags, context, showMonth }, onOpen }) => {
  const { type } = useTheme();
  const { days, nearest } = answer;
  if (!nearest) {
    return <Text style={[type.muted, type.centred]}>{t`Try another word, or choose less above.`}</Text>;
  }
  if (days.length === 0) {
    const month = monthName(nearest);
    return <Button kind="secondary" title={t`Show ${month}`} onPress={() => showMonth(nearest)} />;
  }
  return (
    <Card list>
      <Rows answer={answer} end={ROWS_IN_SIGHT} tags={tags} context={context} onOpen={onOpen} />
      <BelowFold>
        <Rows answer={answer} start={ROWS_IN_SIGHT} tags={tags} context={context} onOpen={onOpen} />
      </BelowFold>
    </Card>
  );
};

const styles = StyleSheet.create({ row: { paddingVertical: space.m }, lines: { gap: 2 } });

export default FoundDays;
