import { useState } from 'react';
import { Text, View } from 'react-native';
import { kcalOfKj, kjOf } from '../../model/basics/energy.js';
import { fieldText, numberField } from '../../model/basics/numbers.js';
import { MAIN_NUTRIENTS, MORE_NUTRIENTS, NUTRIENTS } from '../../model/basics/nutrients.js';
import { overrideNutrient, resetNutrients, typedValues } from '../../model/meals/itemEdits.js';
import { impossibleValues, kjField, nutrientLimit } from '../../model/meals/label.js';
import { itemFigures } from '../../model/nutrition/itemFigures.js';
import { saltGrams, sodiumMg } from '../../model/nutrition/salt.js';
import { useTheme } from '../../styles/theme.js';
import { useFormat } from '../../viewmodel/common/format.js';
import { changeItem } from '../../viewmodel/meal/itemActions.js';
import { useMeal } from '../../viewmodel/meal/mealDraft.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import { useGrid, nutrientLabel } from './fieldGrid.js';
import LiveNumber from './LiveNumber.jsx';

const rounded = (value, decimals) => value && Number(value.toFixed(decimals));

const asShown = (item, key, { energyUnit, saltUnit }) => {
  // An assumed weight is no reason to refuse what a label says.
  const grams = item.amountAssumed ? null : item.grams;
  const value = itemFigures(item)[key];
  const max = nutrientLimit(key, grams);
  const possible = (field) =>
    field.superRefine((typed, context) => {
      const before = impossibleValues({ ...typedValues(item), [key]: null }, grams);
      const after = impossibleValues({ ...typedValues(item), [key]: typed }, grams);
      // A value that was impossible already must not hold back the others.
      const message = after[key] ?? Object.values(after).find((found) => !Object.values(before).includes(found));
      if (message) context.addIssue({ code: 'custom', message });
    });
  if (key === 'kcal' && energyUnit === 'kJ') {
    return { label: 'kJ', value: rounded(kjOf(value), 0), schema: possible(kjField(max).transform(kcalOfKj)) };
  }
  if (key === 'saltG' && saltUnit === 'sodium') {
    const schema = possible(numberField({ max: sodiumMg(max), unit: 'mg' }).transform(saltGrams));
    return { label: 'Sodium mg', value: rounded(sodiumMg(value), 0), schema };
  }
  const schema = possible(numberField({ max, unit: NUTRIENTS[key].unit }));
  return { label: nutrientLabel(key), value: rounded(value, key === 'saltG' ? 3 : 1), schema };
};

const NutrientsCard = ({ item }) => {
  const { colors, type } = useTheme();
  const grid = useGrid();
  const meal = useMeal();
  const format = useFormat();
  const [more, setMore] = useState(() => MORE_NUTRIENTS.some((key) => item.overrides[key]));
  const { overridden, saltEstimated } = itemFigures(item);
  const reset = overridden && item.food && (
    <Button kind="link" title="Reset" onPress={() => changeItem(meal, item.id, resetNutrients)} />
  );
  return (
    <Card title="Nutrients" action={reset}>
      <View style={grid.fields}>
        {[...MAIN_NUTRIENTS, ...(more ? MORE_NUTRIENTS : [])].map((key) => {
          const { label, value, schema } = asShown(item, key, format);
          const estimated = key === 'saltG' && saltEstimated;
          const typedOver = item.food && item.overrides[key];
          const handleValue = (typed) =>
            changeItem(meal, item.id, typed !== undefined && ((present) => overrideNutrient(present, key, typed)), key);
          return (
            <LiveNumber
              key={key}
              label={label}
              hint={typedOver ? 'overridden' : null}
              value={estimated ? null : value}
              placeholder={value == null ? '—' : `${estimated ? '≈ ' : ''}${fieldText(value)}`}
              schema={schema}
              onValue={handleValue}
              style={grid.cell}
              inputStyle={typedOver && { borderColor: colors.action }}
            />
          );
        })}
        {!more && (
          <Button
            kind="link"
            title="More"
            style={[grid.cell, { alignSelf: 'flex-end' }]}
            onPress={() => setMore(true)}
          />
        )}
      </View>
      {saltEstimated && (
        <Text style={type.muted}>
          ≈ The table has no sodium for this food, so salt is estimated from its food group.
        </Text>
      )}
    </Card>
  );
};

export default NutrientsCard;
