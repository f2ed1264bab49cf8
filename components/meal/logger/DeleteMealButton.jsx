import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { isEmptyDraft } from '../../../model/meals/draft.js';
import { deleteMeal } from '../../../viewmodel/meal/mealActions.js';
import { useMeal, useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import Button from '../../common/Button.jsx';

const DeleteMealButton = () => {
  const meal = useMeal();
  const navigation = useNavigation();
  const isSaved = useMealDraft((draft) => draft.editsMealId != null);
  // A resumed draft has its Discard at the top.
  const isBegun = useMealDraft((draft) => !meal.resumed && draft !== meal.original && !isEmptyDraft(draft));
  const title = isSaved ? t`Delete meal` : isBegun && t`Discard`;
  const handlePress = async () => {
    if (await (isSaved ? deleteMeal(meal) : meal.discard())) navigation.goBack();
  };
  return title && <Button kind="danger" title={title} onPress={handlePress} />;
};

export default DeleteMealButton;
