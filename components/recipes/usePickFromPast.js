import { useNavigation, useRoute } from '@react-navigation/native';
import { openInLogger } from '../../viewmodel/recipes/logAgain.js';
import { addFromPast } from '../../viewmodel/meal/mealActions.js';

/** A handler that copies `{ kind, entry }` into the logger that is open below, or into a new one for the route's date. */
export const usePickFromPast = () => {
  const navigation = useNavigation();
  const { date, intoDraft } = useRoute().params;
  return (offer) => {
    if (!intoDraft) return openInLogger(navigation, offer, date);
    addFromPast(offer);
    return navigation.popTo('MealLogger', { keepDraft: true });
  };
};
