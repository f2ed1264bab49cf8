import { clockOf } from '../../model/basics/dates.js';
import { SLOTS } from '../../model/basics/vocabulary.js';
import { moveDraft } from '../../model/meals/draft.js';
import { useMeal, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import Choice from '../common/Choice.jsx';
import WhenPicker from '../common/WhenPicker.jsx';

const MealWhen = () => {
  const meal = useMeal();
  const slot = useMealDraft((draft) => draft.slot);
  const date = useMealDraft((draft) => draft.date);
  const time = useMealDraft((draft) => draft.time);
  return (
    <>
      <Choice
        label="Meal"
        showLabel={false}
        oneRow
        options={SLOTS}
        value={slot}
        onChange={(picked) => meal.edit((draft) => ({ ...draft, slot: picked }))}
      />
      <WhenPicker
        date={date}
        clock={clockOf(time)}
        onChange={(when) => meal.edit((draft) => moveDraft(draft, when.date, when.clock))}
      />
    </>
  );
};

export default MealWhen;
