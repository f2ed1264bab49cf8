import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import Button from '../common/Button.jsx';

const NewRecipeButton = () => {
  const navigation = useNavigation();
  return (
    <Button kind="link" title={t`New recipe`} onPress={() => navigation.navigate('RecipeEditor', { asRecipe: true })} />
  );
};

export default NewRecipeButton;
