import { t } from '@lingui/core/macro';
import { useController, useWatch } from 'react-hook-form';
import { Text, View } from 'react-native';
import { kcalOfKj, kjOf } from '../../model/basics/energy.js';
import { readNumber } from '../../model/basics/numbers.js';
import { MACROS } from '../../model/basics/nutrients.js';
import { mapKeys } from '../../model/basics/objects.js';
import { estimatedKcal } from '../../model/nutrition/macroEnergy.js';
import { useTheme } from '../../styles/theme.js';
import { useFormat } from '../../viewmodel/common/format.js';
import Choice from '../common/Choice.jsx';
import FormField from '../common/FormField.jsx';
import ToggleRow from '../common/ToggleRow.jsx';
import { useGrid, nutrientLabel } from './fieldGrid.js';

// The parts of a nutrition label's form that Quick add and an own food share.

export const NumberFields = ({ control, fields, children }) => {
  const grid = useGrid();
  return (
    <View style={grid.fields}>
      {children}
      {Object.entries(fields).map(([name, label]) => (
        <FormField key={name} control={control} name={name} label={label} inputMode="decimal" style={grid.cell} />
      ))}
    </View>
  );
};

const ENERGY_FIELDS = [
  { name: 'kcal', unit: 'kcal', ofKcal: (kcal) => kcal },
  { name: 'kj', unit: 'kJ', ofKcal: kjOf },
];

const typedNumber = (text) => readNumber(text ?? '').value ?? null;

/** One energy in two fields, as on a label. The one that is left blank shows what it comes to. */
const EnergyFields = ({ control }) => {
  const grid = useGrid();
  const { energyUnit, showsEnergy } = useFormat();
  const kcal = useController({ control, name: 'kcal' }).field;
  const kj = useController({ control, name: 'kj' }).field;
  const [category, ...macros] = useWatch({ control, name: ['category', ...MACROS] });
  const stated = typedNumber(kcal.value) ?? kcalOfKj(typedNumber(kj.value));
  const energy =
    stated ?? estimatedKcal({ category, ...mapKeys(MACROS, (key) => typedNumber(macros[MACROS.indexOf(key)])) });
  const handleType = (name, text) => {
    const [typedIn, other] = name === 'kcal' ? [kcal, kj] : [kj, kcal];
    typedIn.onChange(text);
    if (other.value) other.onChange('');
  };
  return (energyUnit === 'kJ' ? ENERGY_FIELDS.toReversed() : ENERGY_FIELDS).map(({ name, unit, ofKcal }) => (
    <FormField
      key={name}
      control={control}
      name={name}
      label={unit}
      inputMode="decimal"
      placeholder={
        energy == null || !showsEnergy ? undefined : `${stated == null ? '≈' : '='} ${Math.round(ofKcal(energy))}`
      }
      onChangeText={(text) => handleType(name, text)}
      style={grid.cell}
    />
  ));
};

export const NutrientFields = ({ control, nutrients }) => {
  const { type } = useTheme();
  const weighed = nutrients.filter((key) => key !== 'kcal');
  const hasEnergy = weighed.length < nutrients.length;
  return (
    <>
      <NumberFields control={control} fields={mapKeys(weighed, nutrientLabel)}>
        {hasEnergy && <EnergyFields control={control} />}
      </NumberFields>
      {hasEnergy && (
        <Text
          style={type.muted}
        >{t`Energy left blank is worked out once protein, carbs and fat are all filled in.`}</Text>
      )}
    </>
  );
};

const categoryNames = () => ({
  general: t({ message: 'Food', context: 'graded as' }),
  beverage: t({ message: 'Drink', context: 'graded as' }),
  cheese: t`Cheese`,
  redMeat: t`Red meat`,
  fat: t`Fat, nuts or seeds`,
  alcohol: t`Alcohol`,
});

/** The labels of the amount fields. A drink's label is for millilitres, which count as grams. */
export const useAmountLabels = (control) => {
  const unit = ['beverage', 'alcohol'].includes(useWatch({ control, name: 'category' })) ? 'ml' : 'g';
  return {
    per100: t`Per 100 ${unit}`,
    eatenGrams: unit === 'ml' ? t`Amount drunk ml` : t`Amount eaten g`,
    portionGrams: t`One portion ${unit}`,
    portions: t`Portions eaten`,
  };
};

export const GradeFields = ({ control }) => {
  const category = useController({ control, name: 'category' }).field;
  const sweetener = useController({ control, name: 'sweetener' }).field;
  return (
    <>
      <Choice label={t`Graded as`} options={categoryNames()} value={category.value} onChange={category.onChange} />
      {category.value === 'beverage' && (
        <ToggleRow title={t`Contains sweeteners`} value={sweetener.value} onChange={sweetener.onChange} />
      )}
      <FormField control={control} name="fruitVegPct" label={t`Fruit, vegetables and pulses, %`} inputMode="decimal" />
    </>
  );
};
