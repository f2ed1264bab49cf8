import { useState } from 'react';
import { recipeNameField } from '../../../model/recipes/form.js';
import { freeName } from '../../../model/recipes/names.js';
import { useRecipes } from '../../../viewmodel/recipes/recipes.js';

/** A new recipe's name, which follows `suggested` until it is typed in. `submit(save)` hands on a valid one. */
export const useRecipeName = (suggested) => {
  // As they were on opening, or the recipe that is being saved would be its own namesake.
  const [recipes] = useState(useRecipes());
  const [typed, setTyped] = useState(null);
  const [refused, setRefused] = useState(false);
  const value = typed ?? freeName(suggested, recipes);
  const { data: name, error } = recipeNameField(recipes).safeParse(value);
  return {
    field: {
      value,
      onChangeText: setTyped,
      problem: refused ? error?.issues[0].message : null,
      selectTextOnFocus: true,
    },
    submit: (save) => (error ? setRefused(true) : save(name)),
  };
};
