import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Text } from 'react-native';
import { allItems } from '../../model/meals/tree.js';
import { useTheme } from '../../styles/theme.js';
import { useMeal, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import Card from '../common/Card.jsx';
import ItemList from './ItemList.jsx';
import NutrientLine from './NutrientLine.jsx';
import RelinkSheet from './RelinkSheet.jsx';

const DraftItems = () => {
  const { type } = useTheme();
  const meal = useMeal();
  const navigation = useNavigation();
  const items = useMealDraft((draft) => draft.items);
  const [relinking, setRelinking] = useState(null);
  const handleOpen = useCallback(
    (item) => navigation.navigate('MealItem', { itemId: item.id, heldId: meal.id }),
    [navigation, meal],
  );
  if (items.length === 0) return null;
  return (
    <>
      <Card list>
        <ItemList items={items} onOpen={handleOpen} onRelink={setRelinking} />
        <NutrientLine items={items} />
      </Card>
      <Text style={type.muted}>
        Tap a name to change the food, or an amount to edit.
        {allItems(items).some((item) => item.amountAssumed || item.linkUnsure) && ' A “?” marks what was assumed.'}
      </Text>
      {relinking && <RelinkSheet item={relinking} onClose={() => setRelinking(null)} />}
    </>
  );
};

export default DraftItems;
