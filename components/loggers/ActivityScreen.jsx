import { t } from '@lingui/core/macro';
import { Text } from 'react-native';
import { minutesField } from '../../model/diary/forms/activity.js';
import { useTheme } from '../../styles/theme.js';
import { formatMinutes } from '../../viewmodel/language/phrases.js';
import { intensityNames } from '../../viewmodel/language/vocabulary.js';
import { ACTIVITY, useLoggedDay } from '../../viewmodel/loggers/loggers.js';
import Card from '../common/Card.jsx';
import Choice from '../common/Choice.jsx';
import FormField from '../common/FormField.jsx';
import ToggleRow from '../common/ToggleRow.jsx';
import ActivityTypeField from './ActivityTypeField.jsx';
import CaloriesOut from './CaloriesOut.jsx';
import DurationChips from './DurationChips.jsx';
import EarlierEntries from './EarlierEntries.jsx';
import EntryLogger from './EntryLogger.jsx';
import NoteField from './NoteField.jsx';
import RegularList from './RegularList.jsx';

const USUAL_MINUTES = [15, 30, 45, 60];

const ActivityFields = ({ form }) => {
  const { type } = useTheme();
  const { fields, change } = form;
  const day = useLoggedDay(fields.date);
  return (
    <>
      {!form.opened.entry && <RegularList form={form} />}
      <Card>
        <ActivityTypeField form={form} />
        <Choice
          label={t`Intensity`}
          options={intensityNames()}
          value={fields.intensity}
          clearable
          onChange={(intensity) => change({ intensity })}
        />
        {fields.intensity == null && <Text style={type.muted}>{t`With no intensity, it counts as moderate.`}</Text>}
        <FormField control={form.control} name="minutes" label={t`Duration (minutes)`} inputMode="numeric" />
        <DurationChips
          logger={ACTIVITY}
          usual={USUAL_MINUTES}
          titleOf={formatMinutes}
          value={minutesField.safeParse(fields.minutes).data}
          onPick={(minutes) => change({ minutes: String(minutes) })}
        />
        <ToggleRow title={t`Save as regular`} value={fields.regular} onChange={(regular) => change({ regular })} />
        <NoteField form={form} />
      </Card>
      <CaloriesOut form={form} />
      <EarlierEntries opened={form.opened} kind="activity" entries={day?.activities} />
    </>
  );
};

const ActivityScreen = () => <EntryLogger logger={ACTIVITY} Fields={ActivityFields} />;

export default ActivityScreen;
