import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { BLANK_LABEL, LabelForm, foodAsLabel } from '../../model/meals/label.js';
import { NUTRIENT_KEYS } from '../../model/nutrition/totals.js';
import { deleteOwnFood, newOwnFoodId, saveOwnFood, useOwnFoods } from '../../viewmodel/ownFoods.js';
import Button from '../common/Button.jsx';
import Card from '../common/Card.jsx';
import FormField from '../common/FormField.jsx';
import Page from '../common/Page.jsx';
import { GradeFields, NutrientFields } from './LabelFields.jsx';

const OwnFoodForm = ({ food, onDone }) => {
  const [id] = useState(() => food?.id ?? newOwnFoodId());
  const { control, handleSubmit } = useForm({
    defaultValues: food ? foodAsLabel(food) : { ...BLANK_LABEL, basis: 'per100', keep: true },
    resolver: zodResolver(LabelForm),
  });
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
  const foods = useOwnFoods();
  if (!foods) return <Page title="My food" />;
  return (
    <OwnFoodForm food={foods.find((food) => food.id === route.params.entryId)} onDone={() => navigation.goBack()} />
  );
};

export default OwnFoodScreen;
