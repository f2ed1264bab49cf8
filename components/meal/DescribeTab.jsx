import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Dimensions, Keyboard } from 'react-native';
import { isEmptyDraft } from '../../model/meals/draft.js';
import { hasUnparsedText } from '../../model/meals/parsedText.js';
import { parseMealText, textProblem, typeMealText } from '../../viewmodel/meal/mealActions.js';
import { useMeal, useMealDraft } from '../../viewmodel/meal/mealDraft.js';
import { useSendsMealText } from '../../viewmodel/meal/onlineParse.js';
import Button from '../common/Button.jsx';
import Field from '../common/Field.jsx';

const SHORT_SCREEN = 760;

const DescribeTab = ({ onNeedRoom }) => {
  const meal = useMeal();
  const navigation = useNavigation();
  const writesRecipe = useMealDraft((draft) => draft.editsRecipeId != null);
  const text = useMealDraft((draft) => draft.sourceText) ?? '';
  const noFoodFound = useMealDraft(
    (draft) => text.trim() !== '' && !hasUnparsedText(draft) && draft.phraseKeys.length === 0,
  );
  const [startsEmpty] = useState(() => navigation.isFocused() && isEmptyDraft(meal.current()) && !writesRecipe);
  const sendsText = useSendsMealText() && !writesRecipe;
  const problem = textProblem(text);
  const handleParse = () => {
    Keyboard.dismiss();
    const before = meal.current();
    parseMealText(meal);
    // A slot or day that the text has just set must stay in sight.
    const sameWhen = ['slot', 'date'].every((field) => meal.current()[field] === before[field]);
    if (sameWhen && Dimensions.get('window').height < SHORT_SCREEN) requestAnimationFrame(onNeedRoom);
  };
  return (
    <>
      <Field
        label={writesRecipe ? 'Describe the ingredients' : 'Describe your meal'}
        caption={null}
        placeholder={writesRecipe ? '300 g rice, 500 g chicken, 2 onions' : '2 eggs, toast and coffee'}
        multiline
        autoFocus={startsEmpty}
        value={text}
        onChangeText={(typed) => typeMealText(meal, typed)}
        problem={problem ?? (noFoodFound ? 'This names no food. Add one, or save it as it is.' : null)}
        hint={
          sendsText
            ? 'When you are online, Parse also sends this text, and nothing else, to our server.'
            : 'Parsed on this device. Nothing is sent.'
        }
      />
      <Button kind="secondary" title="Parse" disabled={text.trim() === '' || problem != null} onPress={handleParse} />
    </>
  );
};

export default DescribeTab;
