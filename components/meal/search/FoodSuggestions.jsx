import { t } from '@lingui/core/macro';
import { memo, useState } from 'react';
import { cuisineName } from '../../../viewmodel/foods/catalogueWords.js';
import { useFoodSuggestions } from '../../../viewmodel/meal/foodSearch.js';
import BelowFold from '../../common/BelowFold.jsx';
import Card from '../../common/Card.jsx';
import Chip from '../../common/Chip.jsx';
import ChipScroller from '../../common/ChipScroller.jsx';
import SectionTitle from '../../common/SectionTitle.jsx';
import FoodList from './FoodList.jsx';

const FoodSuggestions = ({ items, onPick }) => {
  const [cuisine, setCuisine] = useState(null);
  const { recent, popular, cuisines } = useFoodSuggestions(cuisine);
  return (
    <>
      {recent.length > 0 && (
        <Card list title={t`Recent`}>
          <FoodList hits={recent} items={items} onPick={onPick} />
        </Card>
      )}
      <BelowFold>
        <SectionTitle>{t`Popular`}</SectionTitle>
        <ChipScroller>
          {[null, ...cuisines].map((option) => (
            <Chip
              key={option ?? 'all'}
              title={option ? cuisineName(option) : t`Everyday`}
              selected={option === cuisine}
              onPress={() => setCuisine(option)}
            />
          ))}
        </ChipScroller>
        {popular.length > 0 && (
          <Card list>
            <FoodList hits={popular} items={items} onPick={onPick} />
          </Card>
        )}
      </BelowFold>
    </>
  );
};

export default memo(FoodSuggestions);
