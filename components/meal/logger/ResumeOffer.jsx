import { useNavigation } from '@react-navigation/native';
import { isEmptyDraft } from '../../../model/meals/draft.js';
import { useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import { useUnfinishedMeals } from '../../../viewmodel/meal/useOpenMeal.js';
import UnfinishedList from '../../day/UnfinishedList.jsx';

const Offer = ({ openId }) => {
  const navigation = useNavigation();
  const date = useMealDraft((draft) => draft.date);
  const drafts = useUnfinishedMeals(date).filter((draft) => draft.id !== openId && !draft.editsRecipeId);
  return <UnfinishedList mealDrafts={drafts} onResume={(_, params) => navigation.replaceParams(params)} />;
};

/** Earlier unfinished meals are offered until the new one is begun, and never merged into it. */
const ResumeOffer = () => {
  const openId = useMealDraft((draft) => (isEmptyDraft(draft) && !draft.editsMealId ? draft.id : null));
  return openId && <Offer openId={openId} />;
};

export default ResumeOffer;
