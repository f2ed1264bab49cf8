import { useFormState } from 'react-hook-form';
import { countOf, formatDay } from '../../model/basics/format.js';
import { fieldText } from '../../model/basics/numbers.js';
import { STEPS, useLoggedDay } from '../../viewmodel/loggers/loggers.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import { useToday } from '../../viewmodel/common/today.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import Field from '../common/Field.jsx';
import FormField from '../common/FormField.jsx';
import EntryLogger from './EntryLogger.jsx';

/** A day has one figure, so the form says what saving it on another date will do. */
const useStepsHint = ({ fields, opened: { entry } }) => {
  const today = useToday();
  const day = useLoggedDay(fields.date);
  const elsewhere = fields.date !== entry?.date;
  const effects = [
    entry && elsewhere && `Saving moves this figure from ${formatDay(entry.date, today)}.`,
    elsewhere &&
      day?.date === fields.date &&
      day.steps.length > 0 &&
      `It replaces ${countOf(day.steps[0].steps, 'step')} on this day.`,
  ];
  return effects.filter(Boolean).join(' ') || 'The total for the day. Blank means not recorded.';
};

const StepsFields = ({ form }) => {
  const { control, fields, change } = form;
  const { stepGoal } = useSettings();
  const { errors } = useFormState({ control });
  const goal = fields.goalTyped ? fields.goal : fieldText(stepGoal);
  const handleGoal = (typed) => change({ goal: typed, goalTyped: true });
  return (
    <>
      <Card>
        <FormField
          control={control}
          name="steps"
          label="Number of steps"
          inputMode="numeric"
          hint={useStepsHint(form)}
        />
      </Card>
      <Card>
        <Field
          label="Daily goal"
          inputMode="numeric"
          placeholder="No goal"
          hint="Optional, and the same for every day."
          value={goal}
          problem={errors.goal?.message}
          onChangeText={handleGoal}
        />
        {goal !== '' && <Button kind="secondary" title="Remove goal" onPress={() => handleGoal('')} />}
      </Card>
    </>
  );
};

const StepsScreen = () => <EntryLogger logger={STEPS} Fields={StepsFields} />;

export default StepsScreen;
