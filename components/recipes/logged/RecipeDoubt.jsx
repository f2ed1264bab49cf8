import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { potOrServing } from '../../../model/recipes/recipeItem.js';
import { layout } from '../../../styles/shared.js';
import { useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import { fractionText } from '../../../viewmodel/recipes/mealWords.js';
import { changeRecipeAmount } from '../../../viewmodel/recipes/tweaks.js';
import Chip from '../../common/Chip.jsx';

/** Asks whether a fraction is of the pot or of a serving, or else whether an unlikely amount is right. */
const RecipeDoubt = ({ item, onOther }) => {
  const { colors, type } = useTheme();
  const meal = useMeal();
  const { label: name, quantity, unit } = item;
  const [pot, serving] = potOrServing(item);
  const fraction = fractionText(quantity);
  const answer = (amount) => () => changeRecipeAmount(meal, item, amount);
  return (
    <View style={{ gap: space.s, padding: space.m, backgroundColor: colors.doubt }}>
      <Text style={type.strong}>{pot ? t`Of the whole pot, or of a serving?` : t`Is this amount right?`}</Text>
      {pot ? (
        <View style={layout.wrap}>
          <Chip title={t`${fraction} of the pot`} onPress={answer(pot)} />
          <Chip title={t`${fraction} of a serving`} onPress={answer(serving)} />
        </View>
      ) : (
        <View style={layout.wrap}>
          <Chip title={t`Yes`} label={t`Keep the amount of ${name}`} onPress={answer({ quantity, unit })} />
          <Chip title={t`Other…`} onPress={onOther} />
        </View>
      )}
    </View>
  );
};

export default RecipeDoubt;
