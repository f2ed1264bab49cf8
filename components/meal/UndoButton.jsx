import { t } from '@lingui/core/macro';
import { useTheme } from '../../styles/theme.js';
import { useMeal, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import IconButton from '../common/IconButton.jsx';

const UndoButton = () => {
  const { colors } = useTheme();
  const meal = useMeal();
  const canUndo = useMealDraft((_, state) => state.history.length > 0);
  return (
    <IconButton
      repeats
      icon="arrow-undo-outline"
      label={t`Undo last edit`}
      color={colors.action}
      disabled={!canUndo}
      onPress={meal.undo}
    />
  );
};

export default UndoButton;
