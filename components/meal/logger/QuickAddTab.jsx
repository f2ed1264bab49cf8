import { t } from '@lingui/core/macro';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { MAIN_NUTRIENTS, MORE_NUTRIENTS } from '../../../model/basics/nutrients.js';
import { mapKeys } from '../../../model/basics/objects.js';
import { AMOUNTS_OF_BASIS, BLANK_LABEL, QuickAddForm } from '../../../model/meals/label.js';
import { hasTypedLabel } from '../../../model/meals/quickAdd.js';
import { addLabel, typeQuickAdd } from '../../../viewmodel/meal/mealActions.js';
import { useMeal, useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import Button from '../../common/Button.jsx';
import Card from '../../common/Card.jsx';
import Choice from '../../common/Choice.jsx';
import FormField from '../../common/FormField.jsx';
import ToggleRow from '../../common/ToggleRow.jsx';
import { useGrid } from '../fieldGrid.js';
import { GradeFields, NumberFields, NutrientFields, useAmountLabels } from '../LabelFields.jsx';

const ALWAYS_SHOWN = ['name', 'kj', ...MAIN_NUTRIENTS];

const usesMore = (fields) =>
  Object.keys(BLANK_LABEL).some((name) => !ALWAYS_SHOWN.includes(name) && fields[name] !== BLANK_LABEL[name]);

const WholeLabel = ({ control }) => {
  const basis = useController({ control, name: 'basis' }).field;
  const keep = useController({ control, name: 'keep' }).field;
  const labels = useAmountLabels(control);
  const bases = { eaten: t`All I ate`, per100: labels.per100, portion: t`Per portion` };
  return (
    <>
      <NutrientFields control={control} nutrients={MORE_NUTRIENTS} />
      <Choice label={t`These values are for`} options={bases} value={basis.value} onChange={basis.onChange} />
      <NumberFields control={control} fields={mapKeys(AMOUNTS_OF_BASIS[basis.value], (name) => labels[name])} />
      <GradeFields control={control} />
      <ToggleRow
        title={t`Keep in My foods`}
        detail={t`Search and Describe will find it.`}
        value={keep.value}
        onChange={keep.onChange}
      />
    </>
  );
};

const QuickAddFields = ({ refusals }) => {
  const grid = useGrid();
  const meal = useMeal();
  const [defaultValues] = useState(() => ({ ...BLANK_LABEL, ...meal.current().quickAdd }));
  const { control, handleSubmit, subscribe, trigger } = useForm({ defaultValues, resolver: zodResolver(QuickAddForm) });
  const [more, setMore] = useState(() => usesMore(defaultValues));
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => typeQuickAdd(meal, hasTypedLabel(values) ? { ...values } : null),
      }),
    [meal, subscribe],
  );
  useEffect(() => {
    if (refusals > 0 && meal.current().quickAdd) trigger();
  }, [meal, refusals, trigger]);
  const handleAdd = (label) => {
    Keyboard.dismiss();
    return addLabel(meal, label);
  };
  return (
    <Card>
      <FormField control={control} name="name" label={t`Name`} placeholder={t`Any one field is enough`} />
      <NutrientFields control={control} nutrients={MAIN_NUTRIENTS} />
      {more ? (
        <WholeLabel control={control} />
      ) : (
        <Button kind="link" title={t`More`} style={grid.more} onPress={() => setMore(true)} />
      )}
      <Button kind="secondary" title={t`Add to meal`} onPress={handleSubmit(handleAdd)} />
    </Card>
  );
};

/** The draft holds what is typed, so the form starts again from it after any other edit, Undo included. */
const QuickAddTab = ({ refusals }) => (
  <QuickAddFields key={useMealDraft((_, state) => state.revision)} refusals={refusals} />
);

export default QuickAddTab;
