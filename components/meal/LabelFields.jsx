import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { LABEL_CATEGORIES } from '../../model/meals/label.js';
import { useFormat } from '../../viewmodel/common/format.js';
import Choice from '../common/Choice.jsx';
import FormField from '../common/FormField.jsx';
import ToggleRow from '../common/ToggleRow.jsx';
import { useGrid, nutrientLabel } from './fieldGrid.js';

// The parts of a nutrition label's form that Quick add and an own food share.

export const NumberFields = ({ control, fields }) => {
  const grid = useGrid();
  return (
    <View style={grid.fields}>
      {Object.entries(fields).map(([name, label]) => (
        <FormField key={name} control={control} name={name} label={label} inputMode="decimal" style={grid.cell} />
      ))}
    </View>
  );
};

export const NutrientFields = ({ control, nutrients }) => {
  const { energyUnit } = useFormat();
  const [kcal, kj] = useWatch({ control, name: ['kcal', 'kj'] });
  // Energy that is typed already stays in the unit that it was typed in.
  const [inKj] = useState(!kcal && (Boolean(kj) || energyUnit === 'kJ'));
  const fields = nutrients.map((key) => (key === 'kcal' && inKj ? ['kj', 'kJ'] : [key, nutrientLabel(key)]));
  return <NumberFields control={control} fields={Object.fromEntries(fields)} />;
};

export const GradeFields = ({ control }) => {
  const category = useController({ control, name: 'category' }).field;
  const sweetener = useController({ control, name: 'sweetener' }).field;
  return (
    <>
      <Choice label="Graded as" options={LABEL_CATEGORIES} value={category.value} onChange={category.onChange} />
      {category.value === 'beverage' && (
        <ToggleRow title="Contains sweeteners" value={sweetener.value} onChange={sweetener.onChange} />
      )}
      <FormField control={control} name="fruitVegPct" label="Fruit, vegetables and pulses, %" inputMode="decimal" />
    </>
  );
};
