import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { details } from '../../model/basics/format.js';
import { summariseItems } from '../../model/meals/figures.js';
import { gradeLabel } from '../../viewmodel/foods/gradeWords.js';
import { tweaksOf } from '../../model/recipes/difference.js';
import { useTheme } from '../../styles/theme.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { remove } from '../../viewmodel/meal/itemActions.js';
import { useMeal } from '../../viewmodel/meal/mealDraft.js';
import { recipeAmountText } from '../../viewmodel/recipes/mealWords.js';
import { differenceLine } from '../../viewmodel/recipes/tweakWords.js';
import Button from '../common/Button.jsx';
import Icon from '../common/Icon.jsx';
import RowFrame from '../meal/rows/RowFrame.jsx';
import AddIngredientSheet from './logged/AddIngredientSheet.jsx';
import RecipeAmountSheet from './logged/RecipeAmountSheet.jsx';
import RecipeDoubt from './logged/RecipeDoubt.jsx';

/** A recipe in a meal: one row, which opens to `children`, the rows of its ingredients. */
const RecipeItem = ({ item, divided, editable, children }) => {
  const { colors } = useTheme();
  const meal = useMeal();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const [sheet, setSheet] = useState(null);
  const figures = summariseItems([item]);
  const name = item.label;
  const amount = recipeAmountText(item);
  const result = details(format.energyOf(figures), gradeLabel(figures.grade));
  const tweaks = tweaksOf(item);
  const difference = tweaks.length > 0 && differenceLine(tweaks);
  const handleClose = () => setSheet(null);
  const toggle = {
    label: [name, amount, difference, result].filter(Boolean).join(', '),
    'aria-expanded': open,
    onPress: () => setOpen(!open),
  };
  const setAmount = { label: t`Amount of ${name}: ${amount}`, onPress: () => setSheet('amount') };
  return (
    <>
      <RowFrame
        {...{ name, amount, divided }}
        grade={figures.grade}
        title={
          <>
            {name} <Icon name={open ? 'chevron-up' : 'chevron-down'} size={15} color={colors.muted} />
          </>
        }
        lines={[result, difference]}
        open={editable ? setAmount : toggle}
        choose={editable && toggle}
        onRemove={() => remove(meal, item)}
        doubt={editable && item.amountUnsure ? <RecipeDoubt item={item} onOther={setAmount.onPress} /> : null}
      />
      {open && children}
      {open && editable && <Button kind="link" title={t`Add an ingredient`} onPress={() => setSheet('add')} />}
      {sheet === 'amount' && <RecipeAmountSheet item={item} onClose={handleClose} />}
      {sheet === 'add' && <AddIngredientSheet item={item} onClose={handleClose} />}
    </>
  );
};

export default RecipeItem;
