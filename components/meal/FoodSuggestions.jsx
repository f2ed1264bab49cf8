import { memo, useState } from 'react';
import { capitalise } from '../../model/basics/format.js';
import { useFoodSuggestions } from '../../viewmodel/meal/foodSearch.js';
import BelowFold from '../common/BelowFold.jsx';
import Card from '../common/Card.jsx';
import Chip from '../common/Chip.jsx';
import ChipScroller from '../common/ChipScroller.jsx';
import SectionTitle from '../common/SectionTitle.jsx';
import FoodList from './FoodList.jsx';

const cuisineName = (cuisine) => cuisine.split('-').map(capitalise).join(' ');

const FoodSuggestions = ({ items, onPick }) => {
  const [cuisine, setCuisine] = useState(null);
  const { recent, popular, cuisines } = useFoodSuggestions(cuisine);
  return (
    <>
      {recent.length > 0 && (
        <Card list title="Recent">
          <FoodList hits={recent} items={items} verb="Add" onPick={onPick} />
        </Card>
      )}
      <BelowFold>
        <SectionTitle>Popular</SectionTitle>
        <ChipScroller>
          {[null, ...cuisines].map((option) => (
            <Chip
              key={option ?? 'all'}
              title={option ? cuisineName(option) : 'Everyday'}
              selected={option === cuisine}
              onPress={() => setCuisine(option)}
            />
          ))}
        </ChipScroller>
        {popular.length > 0 && (
          <Card list>
            <FoodList hits={popular} items={items} verb="Add" onPick={onPick} />
          </Card>
        )}
      </BelowFold>
    </>
  );
};

export default memo(FoodSuggestions);
