import { clockOf } from '../../../model/basics/dates.js';
import { useDraftMeals, useMeal } from '../../../viewmodel/meal/mealDraft.js';
import { chooseDay, chooseMoment } from '../../../viewmodel/meal/mealWhen.js';
import { WhenFields, YesterdayChip } from '../../common/WhenPicker.jsx';
import SlotChoice from './SlotChoice.jsx';

/** The slot of a single meal, and while `open` its date and time. Several meals have only their day here. */
const MealWhen = ({ open }) => {
  const meal = useMeal();
  const [first, ...others] = useDraftMeals();
  const isAlone = others.length === 0;
  const picker = isAlone
    ? { date: first.date, clock: clockOf(first.time), onChange: (when) => chooseMoment(meal, first, when) }
    : { date: first.date, onChange: ({ date }) => chooseDay(meal, first.date, date) };
  return (
    <>
      {open && <WhenFields {...picker} />}
      <YesterdayChip {...picker} />
      {isAlone && <SlotChoice section={first} />}
    </>
  );
};

export default MealWhen;
