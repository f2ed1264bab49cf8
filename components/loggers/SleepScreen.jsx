import { StyleSheet, Text, View } from 'react-native';
import { formatDay, formatDuration } from '../../model/basics/format.js';
import { hasWindow } from '../../model/diary/forms/sleep.js';
import { sleepWindow } from '../../model/diary/sleepWindow.js';
import { layout, type } from '../../styles/shared.js';
import { categoryColors, space } from '../../styles/tokens.js';
import { SLEEP, useLoggedDay } from '../../viewmodel/loggers/loggers.js';
import { useToday } from '../../viewmodel/common/today.js';
import Card from '../common/Card.jsx';
import FormField from '../common/FormField.jsx';
import Problem from '../common/Problem.jsx';
import TimeField from '../common/TimeField.jsx';
import EarlierEntries from './EarlierEntries.jsx';
import EntryLogger from './EntryLogger.jsx';
import RatingScale from './RatingScale.jsx';

const QUALITY_WORDS = ['Very poor', 'Poor', 'Fair', 'Good', 'Very good'];

const WindowDuration = ({ form }) => {
  const today = useToday();
  const { minutes, problem, bedtime } = sleepWindow(form.fields, form.opened.entry);
  return (
    <View style={styles.worked}>
      <Text style={type.figure}>{formatDuration(minutes)}</Text>
      {problem ? (
        <Problem text={problem} />
      ) : (
        <Text style={type.muted}>From the times below, starting {formatDay(bedtime.slice(0, 10), today)}.</Text>
      )}
    </View>
  );
};

const TypedDuration = ({ form: { control } }) => (
  <View style={styles.pair}>
    <FormField control={control} name="hours" label="Hours" inputMode="decimal" style={layout.fill} />
    <FormField control={control} name="minutes" label="Minutes" inputMode="numeric" style={layout.fill} />
  </View>
);

const SleepFields = ({ form }) => {
  const { fields, change } = form;
  const day = useLoggedDay(fields.date);
  return (
    <>
      <Card title="Duration">
        {hasWindow(fields) ? <WindowDuration form={form} /> : <TypedDuration form={form} />}
        <View style={layout.wrap}>
          <TimeField label="Bedtime" usual="23:00" value={fields.bedtime} onChange={(bedtime) => change({ bedtime })} />
          <TimeField
            label="Wake time"
            usual="07:00"
            value={fields.wakeTime}
            onChange={(wakeTime) => change({ wakeTime })}
          />
        </View>
        <Text style={type.muted}>Times are optional. Sleep counts on the day that you wake up.</Text>
      </Card>
      <RatingScale
        title="Quality"
        color={categoryColors.sleep}
        wordOf={(rating) => QUALITY_WORDS[rating - 1]}
        markOf={(rating, color) => <Text style={[type.title, { color }]}>{rating}</Text>}
        value={fields.quality}
        onChange={(quality) => change({ quality })}
      />
      <EarlierEntries opened={form.opened} kind="sleep" entries={day?.sleep} />
    </>
  );
};

const SleepScreen = () => <EntryLogger logger={SLEEP} dateLabel="Wake date" Fields={SleepFields} />;

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.s },
  worked: { minHeight: 64, justifyContent: 'center', gap: space.xs },
});

export default SleepScreen;
