import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { kcalOfKj, kjOf } from '../../../model/basics/energy.js';
import { fieldText, numberField } from '../../../model/basics/numbers.js';
import { MAIN_NUTRIENTS, MORE_NUTRIENTS, NUTRIENTS } from '../../../model/basics/nutrients.js';
import { resetNutrients, typedValues } from '../../../model/meals/itemEdits.js';
import { impossibleValues, kjField, nutrientLimit } from '../../../model/meals/label.js';
import { typeNutrient } from '../../../model/meals/quickAdd.js';
import { itemFigures } from '../../../model/nutrition/itemFigures.js';
import { saltGrams, sodiumMg } from '../../../model/nutrition/salt.js';
import { useTheme } from '../../../styles/theme.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { changeItem } from '../../../viewmodel/meal/itemActions.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import Button from '../../common/Button.jsx';
import Card from '../../common/Card.jsx';
import { useGrid, nutrientLabel } from '../fieldGrid.js';
import LiveNumber from '../LiveNumber.jsx';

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
    return { label: t`Sodium mg`, value: rounded(sodiumMg(value), 0), schema };
  }
  const schema = possible(numberField({ max, unit: NUTRIENTS[key].unit }));
  return { label: nutrientLabel(key), value: rounded(value, key === 'saltG' ? 3 : 1), schema };
};

const NutrientField = ({ item, nutrient, units }) => {
  const { colors } = useTheme();
  const grid = useGrid();
  const meal = useMeal();
  const { label, value, schema } = asShown(item, nutrient, units);
  const { kcalEstimated, saltEstimated } = itemFigures(item);
  const estimated = { kcal: kcalEstimated, saltG: saltEstimated }[nutrient];
  const typedOver = item.food && item.overrides[nutrient] && !estimated;
  const handleValue = (typed) =>
    changeItem(meal, item.id, typed !== undefined && ((present) => typeNutrient(present, nutrient, typed)), label);
  return (
    <LiveNumber
      label={label}
      hint={typedOver ? t`overridden` : null}
      value={estimated ? null : value}
      placeholder={value == null ? '—' : `${estimated ? '≈ ' : ''}${fieldText(value)}`}
      schema={schema}
      onValue={handleValue}
      style={grid.cell}
      inputStyle={typedOver && { borderColor: colors.action }}
    />
  );
};

const NutrientsCard = ({ item }) => {
  const { type } = useTheme();
  const grid = useGrid();
  const meal = useMeal();
  const format = useFormat();
  const [more, setMore] = useState(() => MORE_NUTRIENTS.some((key) => item.overrides[key]));
  const { overridden, kcalEstimated, saltEstimated } = itemFigures(item);
  const reset = overridden && item.food && (
    <Button kind="link" title={t`Reset`} onPress={() => changeItem(meal, item.id, resetNutrients)} />
  );
  const otherEnergyUnit = format.energyUnit === 'kJ' ? 'kcal' : 'kJ';
  return (
    <Card title={t`Nutrients`} action={reset}>
      <View style={grid.fields}>
        {[...MAIN_NUTRIENTS, ...(more ? MORE_NUTRIENTS : [])].map((key) => (
          <NutrientField key={key} item={item} nutrient={key} units={format} />
        ))}
        {more ? (
          <NutrientField item={item} nutrient="kcal" units={{ energyUnit: otherEnergyUnit }} />
        ) : (
          <Button
            kind="link"
            title={t`More`}
            style={[grid.cell, { alignSelf: 'flex-end' }]}
            onPress={() => setMore(true)}
          />
        )}
      </View>
      {kcalEstimated && <Text style={type.muted}>{t`≈ The energy is worked out from protein, carbs and fat.`}</Text>}
      {saltEstimated && (
        <Text style={type.muted}>
          {t`≈ The table has no sodium for this food, so salt is estimated from its food group.`}
        </Text>
      )}
    </Card>
  );
};

export default NutrientsCard;
