import { clockOf } from '../../model/basics/dates.js';
import { SLOTS } from '../../model/basics/vocabulary.js';
import { moveDraft } from '../../model/meals/draft.js';
import { editDraft, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import Choice from '../common/Choice.jsx';
import WhenPicker from '../common/WhenPicker.jsx';

const MealWhen = () => {
  const slot = useMealDraft((state) => state.draft.slot);
  const date = useMealDraft((state) => state.draft.date);
  const time = useMealDraft((state) => state.draft.time);
  return (
    <>
      <Choice
        label="Meal"
        showLabel={false}
        oneRow
        options={SLOTS}
        value={slot}
        onChange={(picked) => editDraft((draft) => ({ ...draft, slot: picked }))}
      />
      <WhenPicker
        date={date}
        clock={clockOf(time)}
        onChange={(when) => editDraft((draft) => moveDraft(draft, when.date, when.clock))}
      />
    </>
  );
};

export default MealWhen;
