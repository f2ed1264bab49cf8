import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { NUTRIENT_KEYS } from '../../model/basics/nutrients.js';
import { LabelForm } from '../../model/meals/label.js';
import { deleteOwnFood, saveOwnFood, typeOwnFood, useOwnFoodForm } from '../../viewmodel/meal/ownFoods.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import FormField from '../common/FormField.jsx';
import Page from '../common/Page.jsx';
import { GradeFields, NutrientFields } from './LabelFields.jsx';

const OwnFoodForm = ({ id, food, fields, onDone }) => {
  const { control, handleSubmit, subscribe } = useForm({ defaultValues: fields, resolver: zodResolver(LabelForm) });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => typeOwnFood(id, values) }),
    [id, subscribe],
  );
  const handleSave = async (label) => (await saveOwnFood(id, label)) && onDone();
  const handleDelete = async () => (await deleteOwnFood(food)) && onDone();
  return (
    <Page title="My food" footer={<Button title="Save food" onPress={handleSubmit(handleSave)} />}>
      <FormField control={control} name="name" label="Name" />
      <Card title="Per 100 g">
        <NutrientFields control={control} nutrients={NUTRIENT_KEYS} />
      </Card>
      <Card>
        <FormField control={control} name="portionGrams" label="One portion g" inputMode="decimal" />
        <GradeFields control={control} />
      </Card>
      {food && <Button kind="danger" title="Delete food" onPress={handleDelete} />}
    </Page>
  );
};

const OwnFoodScreen = ({ navigation, route }) => {
  const form = useOwnFoodForm(route.params.entryId);
  return form ? <OwnFoodForm {...form} onDone={() => navigation.goBack()} /> : <Page title="My food" />;
};

export default OwnFoodScreen;
