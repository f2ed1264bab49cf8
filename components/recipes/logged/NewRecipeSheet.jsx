import { t } from '@lingui/core/macro';
import { useMeal, useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import { suggestedName } from '../../../viewmodel/recipes/mealWords.js';
import { saveMealAsRecipe } from '../../../viewmodel/recipes/tweaks.js';
import Button from '../../common/Button.jsx';
import Field from '../../common/Field.jsx';
import Sheet from '../../common/Sheet.jsx';
import { useRecipeName } from './useRecipeName.js';

/** Keeps a meal that holds no recipe as one. */
const NewRecipeSheet = ({ title, onClose }) => {
  const meal = useMeal();
  const { field, submit } = useRecipeName(useMealDraft(suggestedName));
  const handleSave = () => submit(async (name) => (await saveMealAsRecipe(meal, name)) && onClose());
  return (
    <Sheet
      title={title}
      subtitle={t`Keep this meal as a recipe, to log it again by name.`}
      onClose={onClose}
      footer={<Button title={t`Save as a recipe`} onPress={handleSave} />}
    >
      <Field label={t`Name`} {...field} />
    </Sheet>
  );
};

export default NewRecipeSheet;
