import { t } from '@lingui/core/macro';
import { useFormState } from 'react-hook-form';
import { fieldText } from '../../model/basics/numbers.js';
import { stepsText } from '../../viewmodel/language/phrases.js';
import { STEPS } from '../../viewmodel/loggers/loggers.js';
import { useSettings } from '../../viewmodel/settings/settings.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import Field from '../common/Field.jsx';
import FormField from '../common/FormField.jsx';
import EntryLogger from './EntryLogger.jsx';

const hintFor = ({ fields, opened: { entry } }) => {
  if (!entry || fields.steps === fieldText(entry.steps)) return t`The total for the day. Blank means not recorded.`;
  const steps = stepsText(entry.steps);
  return t`Saving replaces ${steps} on this day.`;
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
        <FormField control={control} name="steps" label={t`Number of steps`} inputMode="numeric" hint={hintFor(form)} />
      </Card>
      <Card>
        <Field
          label={t`Daily goal`}
          inputMode="numeric"
          placeholder={t`No goal`}
          hint={t`Optional, and the same for every day.`}
          value={goal}
          problem={errors.goal?.message}
          onChangeText={handleGoal}
        />
        {goal !== '' && <Button kind="secondary" title={t`Remove goal`} onPress={() => handleGoal('')} />}
      </Card>
    </>
  );
};

const StepsScreen = () => <EntryLogger logger={STEPS} Fields={StepsFields} />;

export default StepsScreen;
