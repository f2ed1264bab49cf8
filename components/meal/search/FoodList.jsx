import { memo, useDeferredValue } from 'react';
import { useFoodContext } from '../../../viewmodel/meal/foods.js';
import FoodRow from './FoodRow.jsx';

// As many as fit above a keyboard. The rest follow a moment later.
const FIRST_IN_SIGHT = 4;
const NONE = [];

/** Search hits or suggestions. With `items`, each row adds its food to that meal; without, it links an item to it. */
const FoodList = ({ hits, items, onPick }) => {
  const { lang } = useFoodContext();
  const settled = useDeferredValue(hits, NONE);
  const shown = [...hits.slice(0, FIRST_IN_SIGHT), ...settled.slice(FIRST_IN_SIGHT, hits.length)];
  // Keyed by place: redrawing a row's words costs less than making a new row at each keystroke.
  return shown.map(({ food, matchedName }, index) => (
    <FoodRow
      key={index}
      food={food}
      matchedName={matchedName}
      lang={lang}
      divided={index > 0}
      added={
        items?.filter((item) => (food.recipe ? item.recipe?.id === food.recipe.id : item.foodId === food.id)).length
      }
      onPick={onPick}
    />
  ));
};

export default memo(FoodList);
