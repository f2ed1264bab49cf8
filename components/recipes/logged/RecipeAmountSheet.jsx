import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { details, formatGrams, formatNumber } from '../../../model/basics/format.js';
import { numberField } from '../../../model/basics/numbers.js';
import { MIN_QUANTITY } from '../../../model/meals/amounts.js';
import { summariseItems } from '../../../model/meals/figures.js';
import { amountIn, mostEaten, plateGrams } from '../../../model/recipes/recipeItem.js';
import { layout } from '../../../styles/shared.js';
import { useTheme } from '../../../styles/theme.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import { recipeAmountText, servingsText } from '../../../viewmodel/recipes/mealWords.js';
import { changeRecipeAmount } from '../../../viewmodel/recipes/tweaks.js';
import Button from '../../common/Button.jsx';
import Chip from '../../common/Chip.jsx';
import FieldPair from '../../common/FieldPair.jsx';
import Sheet from '../../common/Sheet.jsx';
import LiveNumber, { FieldsInError, useLiveFields } from '../../meal/LiveNumber.jsx';

const USUAL_SERVINGS = [
  ['½', 0.5],
  ['1', 1],
  ['1½', 1.5],
  ['2', 2],
  ['3', 3],
];

/** How much of a recipe was eaten: a usual number of servings in one tap, or any number of servings or grams. */
const RecipeAmountSheet = ({ item, onClose }) => {
  const { type } = useTheme();
  const meal = useMeal();
  const format = useFormat();
  const { fields, allValid } = useLiveFields();
  const { recipe } = item;
  const servings = recipe.servings && formatNumber(recipe.servings, 1);
  const weight = plateGrams(recipe) && formatGrams(plateGrams(recipe));
  const bind = (unit, limits) => ({
    schema: numberField({ ...limits, max: mostEaten(item, unit) }),
    value: unit === 'g' ? Math.round(amountIn(item, unit)) : amountIn(item, unit),
    onValue: (quantity) => changeRecipeAmount(meal, item, quantity && { quantity, unit }, unit),
  });
  const handlePick = (quantity) => {
    changeRecipeAmount(meal, item, { quantity, unit: 'serving' });
    onClose();
  };
  return (
    <Sheet
      title={item.label}
      subtitle={details(recipeAmountText(item), format.energyOf(summariseItems([item])))}
      onClose={onClose}
      footer={<Button title={t`Done`} onPress={() => allValid() && onClose()} />}
    >
      <View style={layout.wrap}>
        {USUAL_SERVINGS.map(([title, quantity]) => (
          <Chip
            key={title}
            title={title}
            label={servingsText(quantity)}
            selected={quantity === amountIn(item, 'serving')}
            disabled={quantity > mostEaten(item, 'serving')}
            style={{ flexGrow: 1 }}
            onPress={() => handlePick(quantity)}
          />
        ))}
      </View>
      <FieldsInError value={fields}>
        <FieldPair>
          <LiveNumber
            label={t`Servings eaten`}
            hint={servings && t`of ${servings}`}
            {...bind('serving', { min: MIN_QUANTITY })}
          />
          {weight && (
            <LiveNumber
              label={t`Grams eaten`}
              hint={recipe.cookedGrams ? t`of ${weight} cooked` : t`of about ${weight} cooked`}
              {...bind('g', { min: 1, unit: 'g' })}
            />
          )}
        </FieldPair>
      </FieldsInError>
      {recipe.estimatedGrams && (
        <Text style={type.muted}>
          {t`The cooked weight is estimated from the ingredients. If you weigh the pot, you can enter it in the recipe.`}
        </Text>
      )}
    </Sheet>
  );
};

export default RecipeAmountSheet;
