import { t } from '@lingui/core/macro';
import { Keyboard, StyleSheet } from 'react-native';
import { listText } from '../../../model/recipes/paste/writeLines.js';
import { useMeal, useMealDraft } from '../../../viewmodel/meal/mealDraft.js';
import { useIngredientLines } from '../../../viewmodel/recipes/cooking.js';
import { recipeTextProblem, typeRecipeText } from '../../../viewmodel/recipes/paste.js';
import Button from '../../common/Button.jsx';
import Field from '../../common/Field.jsx';

/** The box for a pasted recipe, or for the ingredients as text. `refusedText` is one in which Parse found none. */
const RecipeText = ({ refusedText, onParse }) => {
  const meal = useMeal();
  const lines = useIngredientLines(useMealDraft((draft) => draft.items));
  const text = useMealDraft((draft) => draft.sourceText) ?? listText(lines);
  const tooLong = recipeTextProblem(text);
  const handleParse = () => {
    Keyboard.dismiss();
    onParse();
  };
  return (
    <>
      <Field
        label={t`Describe the ingredients`}
        caption={null}
        placeholder={t`Paste a whole recipe, or list its ingredients: 300 g rice, 500 g chicken, 2 onions`}
        multiline
        scrollEnabled
        value={text}
        onChangeText={(typed) => typeRecipeText(meal, typed, lines)}
        problem={
          tooLong ?? (text === refusedText ? t`No ingredients were found. Put each on a line of its own.` : null)
        }
        hint={t`Amounts are for the whole recipe, and weights are taken as raw. Nothing is sent.`}
        inputStyle={styles.box}
      />
      <Button
        kind="secondary"
        title={t`Parse`}
        disabled={text.trim() === '' || tooLong != null}
        onPress={handleParse}
      />
    </>
  );
};

// A pasted page must not push Parse out of sight.
const styles = StyleSheet.create({ box: { height: 200, maxHeight: 200 } });

export default RecipeText;
