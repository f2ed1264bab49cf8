import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { details } from '../../model/basics/format.js';
import { summariseItems } from '../../model/meals/figures.js';
import { gradeLabel } from '../../viewmodel/foods/gradeWords.js';
import { tweaksOf } from '../../model/recipes/difference.js';
import { layout } from '../../styles/shared.js';
import { makeStyles, useTheme } from '../../styles/theme.js';
import { TARGET, radius, space } from '../../styles/tokens.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { remove } from '../../viewmodel/meal/itemActions.js';
import { useMeal } from '../../viewmodel/meal/mealDraft.js';
import { recipeAmountText } from '../../viewmodel/recipes/mealWords.js';
import { differenceLine } from '../../viewmodel/recipes/tweakWords.js';
import Button from '../common/Button.jsx';
import GradeBadge from '../common/GradeBadge.jsx';
import Icon from '../common/Icon.jsx';
import IconButton from '../common/IconButton.jsx';
import Touch from '../common/Touch.jsx';
import AddIngredientSheet from './logged/AddIngredientSheet.jsx';
import RecipeAmountSheet from './logged/RecipeAmountSheet.jsx';
import RecipeDoubt from './logged/RecipeDoubt.jsx';

/** A recipe in a meal: one row, which opens to `children`, the rows of its ingredients. */
const RecipeItem = ({ item, divided, editable, children }) => {
  const { colors, surface, type } = useTheme();
  const styles = useStyles();
  const meal = useMeal();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const [sheet, setSheet] = useState(null);
  const { kcal, grade } = summariseItems([item]);
  const name = item.label;
  const amount = recipeAmountText(item);
  const result = details(format.energy(kcal), gradeLabel(grade));
  const tweaks = tweaksOf(item);
  const difference = tweaks.length > 0 && differenceLine(tweaks);
  const handleClose = () => setSheet(null);
  return (
    <View style={divided && surface.divided}>
      <View style={styles.row}>
        <Touch
          label={[name, amount, difference, result].filter(Boolean).join(', ')}
          aria-expanded={open}
          style={styles.name}
          onPress={() => setOpen(!open)}
        >
          <GradeBadge grade={grade} />
          <View style={layout.fill}>
            <View style={layout.row}>
              <Text style={[type.strong, layout.shrink]}>{name}</Text>
              <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color={colors.muted} />
            </View>
            <Text style={type.muted}>{details(!editable && amount, result)}</Text>
            {difference && <Text style={type.muted}>{difference}</Text>}
          </View>
        </Touch>
        {editable && (
          <View style={styles.controls}>
            <Touch
              label={t`Amount of ${name}: ${amount}`}
              style={styles.amountTouch}
              onPress={() => setSheet('amount')}
            >
              <Text style={styles.amount}>{amount}</Text>
            </Touch>
            <IconButton
              icon="close"
              size={20}
              color={colors.muted}
              label={t`Remove ${name}`}
              onPress={() => remove(meal, item)}
            />
          </View>
        )}
      </View>
      {editable && item.amountUnsure && <RecipeDoubt item={item} onOther={() => setSheet('amount')} />}
      {open && children}
      {open && editable && <Button kind="link" title={t`Add an ingredient`} onPress={() => setSheet('add')} />}
      {sheet === 'amount' && <RecipeAmountSheet item={item} onClose={handleClose} />}
      {sheet === 'add' && <AddIngredientSheet item={item} onClose={handleClose} />}
    </View>
  );
};

const useStyles = makeStyles(({ colors, fontSize, largeText }) => ({
  row: largeText ? {} : { flexDirection: 'row', gap: space.s },
  name: {
    flex: largeText ? undefined : 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.s,
  },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginRight: -space.m },
  amountTouch: { minHeight: TARGET, justifyContent: 'center' },
  amount: {
    fontSize: fontSize(14),
    color: colors.text,
    padding: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
}));

export default RecipeItem;
