import { t } from '@lingui/core/macro';
import { slotNames } from '../../../viewmodel/language/vocabulary.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import { chooseSlot } from '../../../viewmodel/meal/mealWhen.js';
import Choice from '../../common/Choice.jsx';

const SlotChoice = ({ section }) => {
  const meal = useMeal();
  return (
    <Choice
      label={t`Meal`}
      showLabel={false}
      oneRow
      options={slotNames()}
      value={section.slot}
      onChange={(slot) => chooseSlot(meal, section, slot)}
    />
  );
};

export default SlotChoice;
