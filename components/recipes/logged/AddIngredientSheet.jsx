import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { sidesOf } from '../../../model/recipes/sides.js';
import { layout } from '../../../styles/shared.js';
import { useTheme } from '../../../styles/theme.js';
import { amountText } from '../../../viewmodel/foods/amountWords.js';
import { foodName, itemName } from '../../../viewmodel/foods/foodNames.js';
import { textProblem } from '../../../viewmodel/meal/mealText.js';
import { useMeal, useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import { recipeAmountText } from '../../../viewmodel/recipes/mealWords.js';
import { addToRecipe, typedIngredients } from '../../../viewmodel/recipes/tweaks.js';
import Button from '../../common/Button.jsx';
import Chip from '../../common/Chip.jsx';
import Field from '../../common/Field.jsx';
import ListRow from '../../common/ListRow.jsx';
import Sheet from '../../common/Sheet.jsx';

/** Puts typed foods, or one that is in the meal already, into a recipe's row. */
const AddIngredientSheet = ({ item, onClose }) => {
  const { type } = useTheme();
  const meal = useMeal();
  const items = useMealDraft((draft) => draft.items);
  const [text, setText] = useState('');
  const problem = textProblem(text);
  const typed = problem ? [] : typedIngredients(meal, item, text);
  const sides = text.trim() ? [] : sidesOf(items, item.id);
  const name = item.label;
  const amount = recipeAmountText(item);
  const add = (added) => {
    addToRecipe(meal, item, added);
    onClose();
  };
  return (
    <Sheet
      title={t`Add to ${name}`}
      subtitle={t`For the amount that you ate: ${amount}. Weights are taken as raw.`}
      onClose={onClose}
      footer={<Button title={t`Add`} disabled={typed.length === 0} onPress={() => add(typed)} />}
    >
      <Field
        label={t`Ingredients to add`}
        placeholder={t`40 g sweetcorn`}
        autoFocus={sides.length === 0}
        problem={problem}
        value={text}
        onChangeText={setText}
      />
      {typed.map((part, place) => (
        <ListRow
          key={place}
          title={part.food ? foodName(part) : part.label}
          detail={part.food ? amountText(part) : t`No food found`}
        />
      ))}
      {sides.length > 0 && <Text style={type.muted}>{t`Or move a food from this meal into it`}</Text>}
      <View style={layout.wrap}>
        {sides.map((side) => {
          const food = itemName(side);
          return (
            <Chip
              key={side.id}
              icon="add"
              title={food}
              label={t`Move ${food} into ${name}`}
              onPress={() => add([side])}
            />
          );
        })}
      </View>
    </Sheet>
  );
};

export default AddIngredientSheet;
