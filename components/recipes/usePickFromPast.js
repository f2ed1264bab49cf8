import { useNavigation, useRoute } from '@react-navigation/native';
import { heldDraft } from '../../viewmodel/drafts/lifecycle.js';
import { openInLogger } from '../../viewmodel/recipes/logAgain.js';
import { addFromPast } from '../../viewmodel/meal/mealActions.js';

/** A handler that copies `{ kind, entry }` into the logger that is open below, or into a new one for the route's date. */
export const usePickFromPast = () => {
  const navigation = useNavigation();
  const { date, heldId } = useRoute().params;
  return (offer) => {
    if (!heldId) return openInLogger(navigation, offer, date);
    addFromPast(heldDraft(heldId), offer);
    return navigation.popTo('MealLogger', undefined, { merge: true });
  };
};
