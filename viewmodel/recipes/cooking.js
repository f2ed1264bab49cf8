import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { shareText } from '../../model/device/shareText';
import { writeLines } from '../../model/recipes/paste/writeLines.js';
import { writeRecipe } from '../../model/recipes/paste/writeRecipe.js';
import { showFailure, showNotice } from '../common/notice.js';
import { currentLanguage } from '../language/language.js';
import { foodContext, useFoodContext } from '../meal/foods.js';

/** `{ item, heading, line }` for each ingredient, `factor` times as much. */
export const useIngredientLines = (items, factor = 1) => {
  const context = useFoodContext();
  return useMemo(() => writeLines(items, factor, context), [items, factor, context]);
};

export const shareRecipe = async (recipe, factor) => {
  const lines = writeLines(recipe.items, factor, { ...foodContext(), isShared: true });
  const text = writeRecipe(recipe, lines, factor, currentLanguage());
  try {
    const { copied } = await shareText(recipe.name, text);
    if (copied) showNotice(t`The recipe is copied as text.`);
  } catch (error) {
    showFailure(t`The recipe was not shared.`, error);
  }
};
