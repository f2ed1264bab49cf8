import { t } from '@lingui/core/macro';
import { NUTRIENT_KEYS } from '../../../model/basics/nutrients.js';
import { LabelForm } from '../../../model/meals/label.js';
import { useDraftForm } from '../../../viewmodel/drafts/useDraftForm.js';
import { deleteOwnFood, saveOwnFood, useOpenOwnFood } from '../../../viewmodel/meal/ownFoods.js';
import Button from '../../common/Button.jsx';
import Card from '../../common/Card.jsx';
import FormField from '../../common/FormField.jsx';
import DraftPage from '../../common/DraftPage.jsx';
import Page from '../../common/Page.jsx';
import ResumedCard from '../../common/ResumedCard.jsx';
import { GradeFields, NutrientFields, useAmountLabels } from '../LabelFields.jsx';

const OwnFoodForm = ({ opened, onDone }) => {
  const { food, draft } = opened;
  const { control, handleSubmit } = useDraftForm(draft, LabelForm);
  const labels = useAmountLabels(control);
  const handleSave = async (label) => (await saveOwnFood(opened, label)) && onDone();
  const handleDelete = async () => (await deleteOwnFood(opened)) && onDone();
  return (
    <DraftPage
      draft={draft}
      title={t`My food`}
      footer={<Button title={t`Save food`} onPress={handleSubmit(handleSave)} />}
    >
      <ResumedCard draft={draft} changes={food != null} onDiscarded={onDone} />
      <FormField control={control} name="name" label={t`Name`} />
      <Card title={labels.per100}>
        <NutrientFields control={control} nutrients={NUTRIENT_KEYS} />
      </Card>
      <Card>
        <FormField control={control} name="portionGrams" label={labels.portionGrams} inputMode="decimal" />
        <GradeFields control={control} />
      </Card>
      {food && <Button kind="danger" title={t`Delete food`} onPress={handleDelete} />}
    </DraftPage>
  );
};

const OwnFoodScreen = ({ navigation }) => {
  const opened = useOpenOwnFood();
  return opened ? <OwnFoodForm opened={opened} onDone={() => navigation.goBack()} /> : <Page title={t`My food`} />;
};

export default OwnFoodScreen;
