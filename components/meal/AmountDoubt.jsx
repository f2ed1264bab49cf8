import { Text, View } from 'react-native';
import { amountText } from '../../model/meals/amounts.js';
import { rivalAmounts, settleAmount } from '../../model/meals/doubts.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { radius, space } from '../../styles/tokens.js';
import { useFoodContext } from '../../viewmodel/meal/foods.js';
import { changeItem } from '../../viewmodel/meal/itemActions.js';
import { useMeal } from '../../viewmodel/meal/mealDraft.js';
import Chip from '../common/Chip.jsx';

/** Asks about an amount that is far from what people eat, and offers what it may have meant. */
const AmountDoubt = ({ item }) => {
  const { type } = useTheme();
  const styles = useStyles();
  const meal = useMeal();
  const { foods } = useFoodContext();
  const rivals = item.food ? rivalAmounts(item, foods.byId(item.foodId)) : [];
  const handleAnswer = (rival) => changeItem(meal, item.id, (present) => settleAmount(present, rival));
  return (
    <View style={styles.doubt}>
      <Text style={type.strong}>Is this amount right?</Text>
      <View style={styles.answers}>
        <Chip title="Yes" label={`Keep the amount of ${item.label}`} onPress={() => handleAnswer(null)} />
        {rivals.map((rival) => {
          const title = amountText({ ...item, ...rival, amountUnsure: false, children: [] });
          return (
            <Chip key={title} title={title} label={`${item.label}: ${title}`} onPress={() => handleAnswer(rival)} />
          );
        })}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  doubt: {
    gap: space.s,
    padding: space.m,
    marginBottom: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.doubt,
  },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
}));

export default AmountDoubt;
