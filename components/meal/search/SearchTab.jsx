import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useFoodSearch } from '../../../viewmodel/meal/foodSearch.js';
import { addFood } from '../../../viewmodel/meal/mealActions.js';
import { useMeal, useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import Card from '../../common/Card.jsx';
import EmptyState from '../../common/EmptyState.jsx';
import FoodList from './FoodList.jsx';
import FoodSearchField from './FoodSearchField.jsx';
import FoodSuggestions from './FoodSuggestions.jsx';

const SearchTab = ({ onFocus }) => {
  const meal = useMeal();
  const [query, setQuery] = useState('');
  const hits = useFoodSearch(query);
  const items = useMealDraft((draft) => draft.items);
  const handlePick = (food) => addFood(meal, food);
  return (
    <>
      <FoodSearchField onSearch={setQuery} onFocus={onFocus} />
      {!hits && <FoodSuggestions items={items} onPick={handlePick} />}
      {hits?.length === 0 && (
        <EmptyState icon="search" text={t`No food has that name. Try another word, or Quick add.`} />
      )}
      {hits?.length > 0 && (
        <Card list>
          <FoodList hits={hits} items={items} onPick={handlePick} />
        </Card>
      )}
    </>
  );
};

export default SearchTab;
