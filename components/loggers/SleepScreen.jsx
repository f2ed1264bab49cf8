import { t } from '@lingui/core/macro';
import { StyleSheet, Text, View } from 'react-native';
import { formatDay } from '../../model/basics/format.js';
import {
  durationFields,
  hasWindow,
  pickBedtime,
  pickWakeTime,
  typedDuration,
  wakeDateOf,
} from '../../model/diary/forms/sleep.js';
import { isOpenNight } from '../../model/diary/sleepClashes.js';
import { sleepWindow } from '../../model/diary/sleepWindow.js';
import { layout } from '../../styles/shared.js';
import { useTheme } from '../../styles/theme.js';
import { space } from '../../styles/tokens.js';
import { formatDuration, hoursText } from '../../viewmodel/language/phrases.js';
import { SLEEP, useLoggedDay } from '../../viewmodel/loggers/loggers.js';
import { useToday } from '../../viewmodel/common/today.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import FieldPair from '../common/FieldPair.jsx';
import FormField from '../common/FormField.jsx';
import Problem from '../common/Problem.jsx';
import TimeField from '../common/TimeField.jsx';
import DurationChips from './DurationChips.jsx';
import EarlierEntries from './EarlierEntries.jsx';
import EntryLogger from './EntryLogger.jsx';
import RatingScale from './RatingScale.jsx';

const USUAL_MINUTES = [360, 420, 450, 480, 540];

const qualityWords = () => [
  t({ message: 'Very poor', context: 'sleep quality' }),
  t({ message: 'Poor', context: 'sleep quality' }),
  t({ message: 'Fair', context: 'sleep quality' }),
  t({ message: 'Good', context: 'sleep quality' }),
  t({ message: 'Very good', context: 'sleep quality' }),
];

const shortDuration = (minutes) => (minutes % 60 === 0 ? hoursText(minutes / 60) : formatDuration(minutes));

const WindowDuration = ({ form }) => {
  const { type } = useTheme();
  const today = useToday();
  const { minutes, problem, bedtime } = sleepWindow(form.fields, form.opened.entry);
  const day = formatDay(bedtime.slice(0, 10), today);
  return (
    <View style={styles.worked}>
      <Text style={type.figure}>{formatDuration(minutes)}</Text>
      {problem ? (
        <Problem text={problem} />
      ) : (
        <Text style={type.muted}>{t`From the times below, starting ${day}.`}</Text>
      )}
    </View>
  );
};

/** Says what the fields come to, since 7.30 hours are not 7:30. */
const durationWords = (fields) => {
  const minutes = typedDuration(fields);
  const [, hours, decimals] = /^(\d+)[.,]([0-5]\d)$/.exec(fields.hours.trim()) ?? [];
  if (minutes == null) return null;
  const duration = formatDuration(minutes);
  if (!decimals || decimals === '00') return t`That is ${duration}.`;
  const otherDuration = formatDuration(hours * 60 + Number(decimals));
  const withColon = `${hours}:${decimals}`;
  return t`That is ${duration}. For ${otherDuration}, type ${withColon}.`;
};

const TypedDuration = ({ form: { control, fields, change } }) => {
  const { type } = useTheme();
  const words = durationWords(fields);
  return (
    <>
      <FieldPair>
        <FormField
          control={control}
          name="hours"
          label={t`Hours`}
          placeholder={t`7 or 7:30`}
          keyboardType="numbers-and-punctuation"
        />
        <FormField control={control} name="minutes" label={t`Minutes`} inputMode="numeric" />
      </FieldPair>
      <DurationChips
        logger={SLEEP}
        usual={USUAL_MINUTES}
        titleOf={shortDuration}
        value={typedDuration(fields)}
        onPick={(minutes) => change(durationFields(minutes))}
      />
      {words && (
        <Text aria-live="polite" style={type.body}>
          {words}
        </Text>
      )}
    </>
  );
};

const SleepFields = ({ form }) => {
  const { categoryColors, type } = useTheme();
  const { fields, change, opened } = form;
  const isTonight = wakeDateOf(fields) > useToday();
  const day = useLoggedDay(fields.date);
  return (
    <>
      <Card title={t`Duration`}>
        {hasWindow(fields) ? <WindowDuration form={form} /> : <TypedDuration form={form} />}
        <View style={layout.wrap}>
          <TimeField
            label={t`Bedtime`}
            clearLabel={t`Clear bedtime`}
            usual="23:00"
            value={fields.bedtime}
            onChange={(bedtime) => change(pickBedtime(bedtime, opened, new Date()))}
          />
          <TimeField
            label={t`Wake time`}
            clearLabel={t`Clear wake time`}
            usual="07:00"
            value={fields.wakeTime}
            onChange={(wakeTime) => change(pickWakeTime(wakeTime, fields, new Date()))}
          />
        </View>
        <Text style={type.muted}>
          {isTonight
            ? t`This is tonight’s bedtime. Tomorrow, the Sleep tile offers to add the wake time.`
            : t`Times are optional. Sleep counts on the day that you wake up.`}
        </Text>
      </Card>
      <RatingScale
        title={t`Quality`}
        color={categoryColors.sleep}
        wordOf={(rating) => qualityWords()[rating - 1]}
        markOf={(rating, color) => <Text style={[type.title, { color }]}>{rating}</Text>}
        value={fields.quality}
        onChange={(quality) => change({ quality })}
      />
      {opened.entry && isOpenNight(opened.entry) && (
        <Button kind="link" title={t`Log other sleep instead`} onPress={form.startNew} />
      )}
      <EarlierEntries opened={form.opened} kind="sleep" entries={day?.sleep} />
    </>
  );
};

const SleepScreen = () => <EntryLogger logger={SLEEP} dateLabel={t`Wake date`} Fields={SleepFields} />;

const styles = StyleSheet.create({
  worked: { minHeight: 64, justifyContent: 'center', gap: space.xs },
});

export default SleepScreen;
