import { MealDraftContext } from '../../viewmodel/meal/mealDraft.js';
import { useOpenMeal } from '../../viewmodel/meal/useOpenMeal.js';
import WaitingPage from '../common/WaitingPage.jsx';

/** Opens the meal or recipe that the route asks for, and draws `Editor` on it. */
const OpenMeal = ({ title, Editor }) => {
  const opened = useOpenMeal();
  if (!opened) return <WaitingPage title={title} />;
  return (
    <MealDraftContext value={opened.draft}>
      <Editor key={opened.draft.id} title={title} opened={opened} />
    </MealDraftContext>
  );
};

export default OpenMeal;
