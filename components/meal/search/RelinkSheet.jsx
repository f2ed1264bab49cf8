import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import { Text, View } from 'react-native';
import { useTheme } from '../../../styles/theme.js';
import { foodName, itemName } from '../../../viewmodel/foods/foodNames.js';
import { useFoodContext } from '../../../viewmodel/meal/foods.js';
import { asHits, useFoodSearch } from '../../../viewmodel/meal/foodSearch.js';
import { isLinkable, relink, runnersUp } from '../../../viewmodel/meal/itemActions.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import Sheet from '../../common/Sheet.jsx';
import FoodList from './FoodList.jsx';
import FoodSearchField from './FoodSearchField.jsx';

const RelinkSheet = ({ item, onClose }) => {
  const { type } = useTheme();
  const meal = useMeal();
  const context = useFoodContext();
  const [query, setQuery] = useState('');
  const likely = useMemo(() => asHits(runnersUp(item, context), context.lang), [item, context]);
  const hits = useFoodSearch(query)?.filter(({ food }) => isLinkable(food)) ?? likely;
  const name = itemName(item);
  const linked = foodName(item);
  const handlePick = (food) => {
    relink(meal, item.id, food);
    onClose();
  };
  return (
    <Sheet
      title={t`Which food is “${name}”?`}
      subtitle={linked && t`Now: ${linked}`}
      onClose={onClose}
      footer={
        <FoodSearchField autoFocus={likely.length === 0} onSearch={setQuery} placeholder={t`Search for another food`} />
      }
    >
      <View>
        <FoodList hits={hits} onPick={handlePick} />
      </View>
      {hits.length === 0 && <Text style={type.muted}>{t`No food has that name. Search with another word.`}</Text>}
    </Sheet>
  );
};

export default RelinkSheet;
