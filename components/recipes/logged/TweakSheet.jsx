import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { tweakChoices } from '../../../model/recipes/tweaks.js';
import { useMeal } from '../../../viewmodel/meal/mealDraft.js';
import { useRecipe } from '../../../viewmodel/recipes/recipes.js';
import { saveVariant, updateRecipe } from '../../../viewmodel/recipes/tweaks.js';
import { tweakedName } from '../../../viewmodel/recipes/tweakWords.js';
import Button from '../../common/Button.jsx';
import Field from '../../common/Field.jsx';
import Sheet from '../../common/Sheet.jsx';
import TweakChoices from './TweakChoices.jsx';
import TweakTotals from './TweakTotals.jsx';
import { useRecipeName } from './useRecipeName.js';

/** Keeps the ticked changes of a recipe in the meal: as a variant, or in the recipe itself. */
const TweakSheet = ({ item: opened, onClose }) => {
  const meal = useMeal();
  const [{ item, choices }] = useState(() => ({
    item: opened,
    choices: tweakChoices(meal.current().items, opened.id),
  }));
  const [changes, setChanges] = useState(choices.filter(({ isSide }) => !isSide));
  const original = useRecipe(item.recipe.id);
  const { name } = original ?? item.recipe;
  const { field, submit } = useRecipeName(tweakedName(name, changes));
  const isChanged = changes.length > 0;
  const isVariant = isChanged && original != null;
  const tweak = { item, changes, original };
  const closeAfter = async (saving) => (await saving) && onClose();
  const handleToggle = (toggled) => setChanges(choices.filter((one) => changes.includes(one) !== (one === toggled)));
  return (
    <Sheet
      title={t`Save tweak`}
      subtitle={isChanged ? t`Changed from ${name}` : t`The same as ${name}`}
      onClose={onClose}
    >
      <TweakChoices choices={choices} ticked={changes} onToggle={handleToggle} />
      {choices.length > 0 && <TweakTotals item={item} changes={changes} />}
      <Field label={t`Name`} {...field} />
      <Button
        title={isVariant ? t`Save as a variant` : t`Save as a recipe`}
        onPress={() => submit((typed) => closeAfter(saveVariant(meal, tweak, typed)))}
      />
      {original && choices.length > 0 && (
        <>
          <Button
            kind="secondary"
            title={t`Update ${name}`}
            disabled={!isChanged}
            onPress={() => closeAfter(updateRecipe(meal, tweak))}
          />
          <Button kind="link" title={t`Just this time`} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
};

export default TweakSheet;
