import { useNavigation } from '@react-navigation/native';
import { isEmptyDraft } from '../../model/meals/draft.js';
import { deleteMeal } from '../../viewmodel/meal/mealActions.js';
import { useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import Button from '../common/Button.jsx';

const DeleteMealButton = () => {
  const navigation = useNavigation();
  const title = useMealDraft(({ draft, original }) =>
    draft.editsMealId ? 'Delete meal' : !isEmptyDraft(draft) && draft !== original && 'Discard',
  );
  const handlePress = async () => {
    if (await deleteMeal()) navigation.goBack();
  };
  return title && <Button kind="danger" title={title} onPress={handlePress} />;
};

export default DeleteMealButton;
