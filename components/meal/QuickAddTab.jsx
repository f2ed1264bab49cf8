import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { MAIN_NUTRIENTS, MORE_NUTRIENTS } from '../../model/basics/nutrients.js';
import { BLANK_LABEL, LABEL_BASES, LabelForm } from '../../model/meals/label.js';
import { hasTypedLabel } from '../../model/meals/quickAdd.js';
import { addLabel, typeQuickAdd } from '../../viewmodel/meal/mealActions.js';
import { currentDraft, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import Choice from '../common/Choice.jsx';
import FormField from '../common/FormField.jsx';
import ToggleRow from '../common/ToggleRow.jsx';
import { grid } from './fieldGrid.js';
import { GradeFields, NumberFields, NutrientFields } from './LabelFields.jsx';

const AMOUNT_FIELDS = {
  eaten: { eatenGrams: 'Amount eaten g' },
  per100: { eatenGrams: 'Amount eaten g' },
  portion: { portionGrams: 'One portion g', portions: 'Portions eaten' },
};

const ALWAYS_SHOWN = ['name', ...MAIN_NUTRIENTS];

const usesMore = (fields) =>
  Object.keys(BLANK_LABEL).some((name) => !ALWAYS_SHOWN.includes(name) && fields[name] !== BLANK_LABEL[name]);

const WholeLabel = ({ control }) => {
  const basis = useController({ control, name: 'basis' }).field;
  const keep = useController({ control, name: 'keep' }).field;
  return (
    <>
      <NutrientFields control={control} nutrients={MORE_NUTRIENTS} />
      <Choice label="These values are for" options={LABEL_BASES} value={basis.value} onChange={basis.onChange} />
      <NumberFields control={control} fields={AMOUNT_FIELDS[basis.value]} />
      <GradeFields control={control} />
      <ToggleRow
        title="Keep in My foods"
        detail="Search and Describe will find it."
        value={keep.value}
        onChange={keep.onChange}
      />
    </>
  );
};

const QuickAddForm = ({ refusals }) => {
  const [defaultValues] = useState(() => ({ ...BLANK_LABEL, ...currentDraft().quickAdd }));
  const { control, handleSubmit, subscribe, trigger } = useForm({ defaultValues, resolver: zodResolver(LabelForm) });
  const [more, setMore] = useState(() => usesMore(defaultValues));
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => typeQuickAdd(hasTypedLabel(values) ? { ...values } : null),
      }),
    [subscribe],
  );
  useEffect(() => {
    if (refusals > 0 && currentDraft().quickAdd) trigger();
  }, [refusals, trigger]);
  const handleAdd = (label) => {
    Keyboard.dismiss();
    return addLabel(label);
  };
  return (
    <Card>
      <FormField control={control} name="name" label="Name" placeholder="Any one field is enough" />
      <NutrientFields control={control} nutrients={MAIN_NUTRIENTS} />
      {more ? (
        <WholeLabel control={control} />
      ) : (
        <Button kind="link" title="More" style={grid.more} onPress={() => setMore(true)} />
      )}
      <Button kind="secondary" title="Add to meal" onPress={handleSubmit(handleAdd)} />
    </Card>
  );
};

/** The draft holds what is typed, so the form starts again from it after any other edit, Undo included. */
const QuickAddTab = ({ refusals }) => (
  <QuickAddForm key={useMealDraft((state) => state.revision)} refusals={refusals} />
);

export default QuickAddTab;
