import { StyleSheet, Text, View } from 'react-native';
import { formatDay, formatDuration } from '../../model/basics/format.js';
import { hasWindow, pickBedtime, pickWakeTime, typedDuration, wakeDateOf } from '../../model/diary/forms/sleep.js';
import { isOpenNight } from '../../model/diary/sleepClashes.js';
import { sleepWindow } from '../../model/diary/sleepWindow.js';
import { layout, type } from '../../styles/shared.js';
import { categoryColors, space } from '../../styles/tokens.js';
import { SLEEP, useLoggedDay } from '../../viewmodel/loggers/loggers.js';
import { useToday } from '../../viewmodel/common/today.js';
import Button from '../common/Button.jsx';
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

/** Says what the fields come to, since 7.30 hours are not 7:30. */
const durationWords = (fields) => {
  const minutes = typedDuration(fields);
  const [, hours, decimals] = /^(\d+)[.,]([0-5]\d)$/.exec(fields.hours.trim()) ?? [];
  const other =
    decimals && decimals !== '00' ? ` For ${hours} h ${Number(decimals)} m, type ${hours}:${decimals}.` : '';
  return minutes == null ? null : `That is ${formatDuration(minutes)}.${other}`;
};

const TypedDuration = ({ form: { control, fields } }) => {
  const words = durationWords(fields);
  return (
    <>
      <View style={styles.pair}>
        <FormField
          control={control}
          name="hours"
          label="Hours"
          placeholder="7 or 7:30"
          keyboardType="numbers-and-punctuation"
          style={layout.fill}
        />
        <FormField control={control} name="minutes" label="Minutes" inputMode="numeric" style={layout.fill} />
      </View>
      {words && (
        <Text aria-live="polite" style={type.body}>
          {words}
        </Text>
      )}
    </>
  );
};

const SleepFields = ({ form }) => {
  const { fields, change, opened } = form;
  const isTonight = wakeDateOf(fields) > useToday();
  const day = useLoggedDay(fields.date);
  return (
    <>
      <Card title="Duration">
        {hasWindow(fields) ? <WindowDuration form={form} /> : <TypedDuration form={form} />}
        <View style={layout.wrap}>
          <TimeField
            label="Bedtime"
            usual="23:00"
            value={fields.bedtime}
            onChange={(bedtime) => change(pickBedtime(bedtime, opened, new Date()))}
          />
          <TimeField
            label="Wake time"
            usual="07:00"
            value={fields.wakeTime}
            onChange={(wakeTime) => change(pickWakeTime(wakeTime, fields, new Date()))}
          />
        </View>
        <Text style={type.muted}>
          {isTonight
            ? 'This is tonight’s bedtime. Tomorrow, the Sleep tile offers to add the wake time.'
            : 'Times are optional. Sleep counts on the day that you wake up.'}
        </Text>
      </Card>
      <RatingScale
        title="Quality"
        color={categoryColors.sleep}
        wordOf={(rating) => QUALITY_WORDS[rating - 1]}
        markOf={(rating, color) => <Text style={[type.title, { color }]}>{rating}</Text>}
        value={fields.quality}
        onChange={(quality) => change({ quality })}
      />
      {opened.entry && isOpenNight(opened.entry) && (
        <Button kind="link" title="Log other sleep instead" onPress={form.startNew} />
      )}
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
