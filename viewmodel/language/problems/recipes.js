import { t } from '@lingui/core/macro';

export const RECIPE_PROBLEMS = {
  recipeNeedsName: () => t`Enter a name.`,
  recipeNameTaken: () => t`Another recipe has this name.`,
};
