import { useMemo, useState } from 'react';
import { Text, View } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { useFoodContext } from '../../viewmodel/meal/foods.js';
import { asHits, useFoodSearch } from '../../viewmodel/meal/foodSearch.js';
import { isLinkable, relink, runnersUp } from '../../viewmodel/meal/itemActions.js';
import { useMeal } from '../../viewmodel/meal/mealDraft.js';
import Sheet from '../common/Sheet.jsx';
import FoodList from './FoodList.jsx';
import FoodSearchField from './FoodSearchField.jsx';

const RelinkSheet = ({ item, onClose }) => {
  const { type } = useTheme();
  const meal = useMeal();
  const context = useFoodContext();
  const [query, setQuery] = useState('');
  const likely = useMemo(() => asHits(runnersUp(item, context), context.lang), [item, context]);
  const hits = useFoodSearch(query)?.filter(({ food }) => isLinkable(food)) ?? likely;
  const handlePick = (food) => {
    relink(meal, item.id, food);
    onClose();
  };
  return (
    <Sheet
      title={`Which food is “${item.label}”?`}
      subtitle={item.food && `Now: ${item.food.name}`}
      onClose={onClose}
      footer={<FoodSearchField onSearch={setQuery} placeholder="Search for another food" />}
    >
      <View>
        <FoodList hits={hits} verb="Link to" onPick={handlePick} />
      </View>
      {hits.length === 0 && <Text style={type.muted}>No food has that name. Search with another word.</Text>}
    </Sheet>
  );
};

export default RelinkSheet;
