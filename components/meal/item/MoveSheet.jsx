import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { slotName } from '../../../viewmodel/language/vocabulary.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import { moveToMeal, useMoveTargets } from '../../../viewmodel/meal/moving.js';
import { itemName, mealTitle } from '../../../viewmodel/foods/foodNames.js';
import ListRow from '../../common/ListRow.jsx';
import Sheet from '../../common/Sheet.jsx';

const MoveSheet = ({ item, onClose, onMoved }) => {
  const meal = useMeal();
  const targets = useMoveTargets(item);
  const name = itemName(item);
  const handlePick = (target) => {
    moveToMeal(meal, item, target);
    onClose();
    return onMoved();
  };
  return (
    <Sheet title={t`Move ${name} to another meal`} onClose={onClose}>
      <View>
        {targets.map((target, place) => (
          <ListRow
            key={target.key ?? target.slot}
            title={slotName(target.slot)}
            detail={target.key ? mealTitle(target.items) : t`A new meal`}
            divided={place > 0}
            onPress={() => handlePick(target)}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default MoveSheet;
