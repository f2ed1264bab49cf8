import { useFormState } from 'react-hook-form';
import { countOf } from '../../model/basics/format.js';
import { fieldText } from '../../model/basics/numbers.js';
import { STEPS } from '../../viewmodel/loggers/loggers.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import Field from '../common/Field.jsx';
import FormField from '../common/FormField.jsx';
import EntryLogger from './EntryLogger.jsx';

const hintFor = ({ fields, opened: { entry } }) =>
  entry && fields.steps !== fieldText(entry.steps)
    ? `Saving replaces ${countOf(entry.steps, 'step')} on this day.`
    : 'The total for the day. Blank means not recorded.';

const StepsFields = ({ form }) => {
  const { control, fields, change } = form;
  const { stepGoal } = useSettings();
  const { errors } = useFormState({ control });
  const goal = fields.goalTyped ? fields.goal : fieldText(stepGoal);
  const handleGoal = (typed) => change({ goal: typed, goalTyped: true });
  return (
    <>
      <Card>
        <FormField control={control} name="steps" label="Number of steps" inputMode="numeric" hint={hintFor(form)} />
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
