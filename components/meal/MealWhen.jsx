import { clockOf } from '../../model/basics/dates.js';
import { useDraftMeals, useMeal } from '../../viewmodel/meal/mealDraft.js';
import { chooseDay, chooseMoment } from '../../viewmodel/meal/mealWhen.js';
import WhenPicker from '../common/WhenPicker.jsx';
import SlotChoice from './SlotChoice.jsx';

/** The slot of a single meal, and while `open` its date and time. Several meals have only their day here. */
const MealWhen = ({ open }) => {
  const meal = useMeal();
  const [first, ...others] = useDraftMeals();
  if (others.length > 0) {
    return <WhenPicker open={open} date={first.date} onChange={({ date }) => chooseDay(meal, first.date, date)} />;
  }
  return (
    <>
      <WhenPicker open={open} date={first.date} clock={clockOf(first.time)} onChange={(when) => chooseMoment(meal, first, when)} />
      <SlotChoice section={first} />
    </>
  );
};

export default MealWhen;
