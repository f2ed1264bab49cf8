import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { LIMITS } from '../../../model/basics/vocabulary.js';
import { amountText } from '../../../viewmodel/foods/amountWords.js';
import { itemName, mealTitle } from '../../../viewmodel/foods/foodNames.js';
import { combine } from '../../../viewmodel/meal/itemActions.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import Button from '../../common/Button.jsx';
import Field from '../../common/Field.jsx';
import Sheet from '../../common/Sheet.jsx';
import ToggleRow from '../../common/ToggleRow.jsx';

const CombineSheet = ({ item, siblings, onClose, onCombined }) => {
  const meal = useMeal();
  const [ids, setIds] = useState([item.id]);
  const [name, setName] = useState('');
  const suggested = mealTitle(siblings.filter((sibling) => ids.includes(sibling.id)));
  const handleToggle = (id, picked) => setIds(picked ? [...ids, id] : ids.filter((other) => other !== id));
  const handleCombine = () => {
    combine(meal, ids, name.trim() || suggested);
    onClose();
    onCombined();
  };
  const footer = (
    <>
      <Field
        label={t`Name of the combination`}
        placeholder={suggested}
        maxLength={LIMITS.name}
        value={name}
        onChangeText={setName}
      />
      <Button title={t`Combine these`} disabled={ids.length < 2} onPress={handleCombine} />
    </>
  );
  return (
    <Sheet
      title={t`Combine`}
      subtitle={t`Pick two or more. Totals and grade stay the same.`}
      onClose={onClose}
      footer={footer}
    >
      <View>
        {siblings.map((sibling, index) => (
          <ToggleRow
            key={sibling.id}
            divided={index > 0}
            title={itemName(sibling)}
            detail={amountText(sibling)}
            value={ids.includes(sibling.id)}
            onChange={(picked) => handleToggle(sibling.id, picked)}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default CombineSheet;
