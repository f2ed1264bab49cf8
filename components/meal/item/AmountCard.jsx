import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { details } from '../../../model/basics/format.js';
import { numberField } from '../../../model/basics/numbers.js';
import { isMeasure } from '../../../model/foods/units.js';
import { MAX_ITEM_GRAMS } from '../../../model/foods/portions.js';
import {
  MIN_QUANTITY,
  gramsOf,
  maxQuantity,
  quantityOf,
  setQuantity,
  setUnit,
  stepQuantity,
  tooHeavy,
  typeQuantity,
  unitGrams,
  unitsFor,
} from '../../../model/meals/amounts.js';
import { isLinkInDoubt } from '../../../model/meals/doubts.js';
import { layout } from '../../../styles/shared.js';
import { makeStyles, useTheme } from '../../../styles/theme.js';
import { radius } from '../../../styles/tokens.js';
import { amountText, measureText } from '../../../viewmodel/foods/amountWords.js';
import { unitLabel } from '../../../viewmodel/foods/unitWords.js';
import { changeItem } from '../../../viewmodel/meal/itemActions.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import Card from '../../common/Card.jsx';
import Chip from '../../common/Chip.jsx';
import IconButton from '../../common/IconButton.jsx';
import Problem from '../../common/Problem.jsx';
import DoubtBand from './DoubtBand.jsx';
import LiveNumber from '../LiveNumber.jsx';

const unitTitle = (item, unit) => {
  const grams = isMeasure(unit) ? null : unitGrams(item, unit);
  return details(unitLabel(unit, 1, item.food), grams != null && measureText(item.food, grams));
};

const AmountCard = ({ item }) => {
  const { type } = useTheme();
  const styles = useStyles();
  const meal = useMeal();
  const quantity = quantityOf(item);
  const max = maxQuantity(item);
  const changeTo = (next) => ({
    disabled: next < MIN_QUANTITY || next > max,
    onPress: () => changeItem(meal, item.id, (present) => setQuantity(present, next)),
  });
  // With no amount yet, half and double count from one.
  const scaleBy = (factor) => changeTo((quantity || 1) * factor);
  const handleType = (typed) =>
    changeItem(meal, item.id, typed && ((present) => typeQuantity(present, typed)), 'amount');
  const [refused, setRefused] = useState(null);
  const handleUnit = (unit) => {
    const grams = gramsOf(setUnit(item, unit));
    if (grams > Math.max(MAX_ITEM_GRAMS, gramsOf(item))) setRefused({ item, problem: tooHeavy(grams) });
    else changeItem(meal, item.id, (present) => setUnit(present, unit));
  };
  return (
    <Card title={t`Amount`} action={<Text style={[type.muted, layout.shrink]}>{amountText(item)}</Text>}>
      <View style={[layout.wrap, styles.top]}>
        <IconButton
          repeats
          icon="remove"
          label={t`Decrease amount`}
          style={styles.stepper}
          {...changeTo(stepQuantity(item, -1))}
        />
        <LiveNumber
          label={t`Amount`}
          caption={null}
          value={quantity}
          schema={numberField({ min: MIN_QUANTITY, max, unit: item.unit })}
          onValue={handleType}
          style={styles.number}
          inputStyle={type.centred}
        />
        <IconButton
          repeats
          icon="add"
          label={t`Increase amount`}
          style={styles.stepper}
          {...changeTo(stepQuantity(item, 1))}
        />
        <View style={layout.row}>
          <Chip title="½×" label={t`Halve`} {...scaleBy(0.5)} />
          <Chip title="2×" label={t`Double`} {...scaleBy(2)} />
        </View>
      </View>
      {item.amountUnsure && !isLinkInDoubt(item) && <DoubtBand item={item} />}
      <View role="group" aria-label={t`Unit`} style={layout.wrap}>
        {unitsFor(item).map((unit) => (
          <Chip
            key={unit}
            title={unitTitle(item, unit)}
            selected={unit === item.unit}
            onPress={() => handleUnit(unit)}
          />
        ))}
      </View>
      {refused?.item === item && <Problem text={refused.problem} />}
    </Card>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  top: { alignItems: 'flex-start' },
  stepper: { borderRadius: radius.control, backgroundColor: colors.well },
  number: { flexGrow: 1, flexBasis: 76 },
}));

export default AmountCard;
