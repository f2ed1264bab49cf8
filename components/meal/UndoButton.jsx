import { colors } from '../../styles/tokens.js';
import { undoEdit, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import IconButton from '../common/IconButton.jsx';

const UndoButton = () => {
  const canUndo = useMealDraft((state) => state.history.length > 0);
  return (
    <IconButton
      icon="arrow-undo-outline"
      label="Undo last edit"
      color={colors.action}
      disabled={!canUndo}
      onPress={undoEdit}
    />
  );
};

export default UndoButton;
