import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import { Text, View } from 'react-native';
import { textField } from '../../../model/basics/numbers.js';
import { problem } from '../../../model/basics/problems.js';
import { LIMITS } from '../../../model/basics/vocabulary.js';
import { shownName } from '../../../model/foods/names.js';
import { isLinkInDoubt } from '../../../model/meals/doubts.js';
import { isParent } from '../../../model/meals/tree.js';
import { layout } from '../../../styles/shared.js';
import { useTheme } from '../../../styles/theme.js';
import { useFormat } from '../../../viewmodel/common/format.js';
import { energyPer100, sourceName } from '../../../viewmodel/foods/catalogueWords.js';
import { foodName, itemName } from '../../../viewmodel/foods/foodNames.js';
import { useFoodContext } from '../../../viewmodel/meal/foods.js';
import { changeItem, relink, runnersUp } from '../../../viewmodel/meal/itemActions.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import Button from '../../common/Button.jsx';
import Card from '../../common/Card.jsx';
import Chip from '../../common/Chip.jsx';
import ChipScroller from '../../common/ChipScroller.jsx';
import DoubtBand from './DoubtBand.jsx';
import { LiveField } from '../LiveNumber.jsx';
import RelinkSheet from '../search/RelinkSheet.jsx';

const NAME = textField(LIMITS.name).refine((name) => name != null, problem('itemNeedsName'));

const RunnersUp = ({ id, label, foodId }) => {
  const meal = useMeal();
  const context = useFoodContext();
  const foods = useMemo(() => runnersUp({ label, foodId }, context), [label, foodId, context]);
  if (foods.length === 0) return null;
  return (
    <ChipScroller>
      {foods.map((food) => {
        const name = shownName(food, context.lang);
        return (
          <Chip
            key={food.id}
            icon="swap-horizontal"
            title={name}
            label={t`Link to ${name}`}
            onPress={() => relink(meal, id, food)}
          />
        );
      })}
    </ChipScroller>
  );
};

/** What the item is: its food with the likely others, or a name to edit where it has none. */
const FoodCard = ({ item }) => {
  const { largeText, type } = useTheme();
  const meal = useMeal();
  const format = useFormat();
  const [relinking, setRelinking] = useState(false);
  const { food } = item;
  const handleRename = (label) => changeItem(meal, item.id, label && ((present) => ({ ...present, label })), 'name');
  const nameField = <LiveField label={t`Name`} text={itemName(item)} schema={NAME} onValue={handleRename} />;
  if (isParent(item)) return <Card>{nameField}</Card>;
  return (
    <Card>
      {!food && nameField}
      <View style={largeText ? { alignItems: 'flex-start' } : layout.row}>
        <View style={largeText ? layout.shrink : layout.fill}>
          <Text style={food ? type.strong : type.muted}>{foodName(item) ?? t`Not linked to a food`}</Text>
          {food && (
            <Text style={type.muted}>
              {[energyPer100(food, format), sourceName(food.table)].filter(Boolean).join('\n')}
            </Text>
          )}
        </View>
        <Button kind="link" title={food ? t`Relink` : t`Choose a food`} onPress={() => setRelinking(true)} />
      </View>
      {isLinkInDoubt(item) ? (
        <DoubtBand item={item} />
      ) : (
        <RunnersUp id={item.id} label={item.label} foodId={item.foodId} />
      )}
      {relinking && <RelinkSheet item={item} onClose={() => setRelinking(false)} />}
    </Card>
  );
};

export default FoodCard;
