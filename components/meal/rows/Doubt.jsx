import { t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { shownName } from '../../../model/foods/names.js';
import { confirmLink, isLinkInDoubt, rivalAmounts, settleAmount } from '../../../model/meals/doubts.js';
import { layout } from '../../../styles/shared.js';
import { useTheme } from '../../../styles/theme.js';
import { space } from '../../../styles/tokens.js';
import { useFoodContext } from '../../../viewmodel/meal/foods.js';
import { changeItem, relink, rivalFoods } from '../../../viewmodel/meal/itemActions.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import { countText } from '../../../viewmodel/foods/amountWords.js';
import Chip from '../../common/Chip.jsx';
import ChipScroller from '../../common/ChipScroller.jsx';

export const Question = ({ text, scrolls, children }) => {
  const { colors, largeText, type } = useTheme();
  return (
    <View style={{ gap: space.xs }}>
      <Text style={[type.muted, { color: colors.text }]}>{text}</Text>
      {scrolls && !largeText ? <ChipScroller>{children}</ChipScroller> : <View style={layout.wrap}>{children}</View>}
    </View>
  );
};

const LinkDoubt = ({ item, onOther }) => {
  const meal = useMeal();
  const context = useFoodContext();
  const { id, label } = item;
  return (
    <Question scrolls text={t`Is “${label}” this?`}>
      <Chip
        icon="checkmark"
        title={t`Yes`}
        label={t`Yes, keep the food of ${label}`}
        onPress={() => changeItem(meal, id, confirmLink)}
      />
      {rivalFoods(item, context).map((food) => {
        const name = shownName(food, context.lang);
        return <Chip key={food.id} title={name} label={`${label}: ${name}`} onPress={() => relink(meal, id, food)} />;
      })}
      {onOther && <Chip title={t`Other…`} label={t`Other foods for ${label}`} onPress={onOther} />}
    </Question>
  );
};

const AmountDoubt = ({ item }) => {
  const meal = useMeal();
  const { foods } = useFoodContext();
  const { id, label } = item;
  const rivals = item.food ? rivalAmounts(item, foods.byId(item.foodId)) : [];
  const handleAnswer = (rival) => changeItem(meal, id, (present) => settleAmount(present, rival));
  return (
    <Question text={t`Is this amount right?`}>
      <Chip icon="checkmark" title={t`Yes`} label={t`Keep the amount of ${label}`} onPress={() => handleAnswer(null)} />
      {rivals.map((rival) => {
        const title = countText({ ...rival, children: [] });
        return <Chip key={title} title={title} label={`${label}: ${title}`} onPress={() => handleAnswer(rival)} />;
      })}
    </Question>
  );
};

/** One question at a time, with its likeliest answers. The food comes first, since the amount depends on it. */
const Doubt = ({ item, onOther }) =>
  isLinkInDoubt(item) ? <LinkDoubt item={item} onOther={onOther} /> : item.amountUnsure && <AmountDoubt item={item} />;

export default Doubt;
