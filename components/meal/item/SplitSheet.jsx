import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { layout } from '../../../styles/shared.js';
import { useTheme } from '../../../styles/theme.js';
import { amountText } from '../../../viewmodel/foods/amountWords.js';
import { foodName, itemName } from '../../../viewmodel/foods/foodNames.js';
import { ingredientsOf, split, typedParts } from '../../../viewmodel/meal/itemActions.js';
import { textProblem } from '../../../viewmodel/meal/mealText.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import Button from '../../common/Button.jsx';
import Field from '../../common/Field.jsx';
import Sheet from '../../common/Sheet.jsx';

const unknownPart = ({ label }) => t`${label} (no food found)`;

const SplitSheet = ({ item, onClose }) => {
  const { type } = useTheme();
  const meal = useMeal();
  const [ingredients] = useState(() => ingredientsOf(meal, item));
  const [text, setText] = useState('');
  const problem = textProblem(text);
  const typed = text.trim() !== '';
  const parts = problem ? [] : typed ? typedParts(meal, item, text) : ingredients;
  const name = itemName(item);
  const handleSplit = () => {
    split(meal, item.id, parts);
    onClose();
  };
  const footer = (
    <>
      <Field
        label={t`Type the parts`}
        caption={ingredients.length > 0 ? t`Or type the parts` : t`Type the parts`}
        placeholder={t`bread and cheese`}
        autoFocus={ingredients.length === 0}
        value={text}
        onChangeText={setText}
        problem={problem}
      />
      <Button title={t`Split into these`} disabled={parts.length === 0} onPress={handleSplit} />
    </>
  );
  return (
    <Sheet
      title={t`Split ${name}`}
      subtitle={
        !typed && ingredients.length > 0
          ? t`Its usual ingredients`
          : t`Parts share its weight, and any values that you typed`
      }
      onClose={onClose}
      footer={footer}
    >
      {parts.map((part, index) => (
        <View key={index} style={layout.spread}>
          <Text style={[type.body, layout.shrink]}>{foodName(part) ?? unknownPart(part)}</Text>
          <Text style={type.muted}>{amountText(part)}</Text>
        </View>
      ))}
    </Sheet>
  );
};

export default SplitSheet;
