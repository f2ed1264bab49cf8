import { mendFormDraft, mendMealDraft } from '../../diary/forms/draftFields.js';
import { findTreeProblem } from '../itemTreeCheck.js';
import { damaged, damagedRow } from './refusals.js';
import { rowCheck } from './rowCheck.js';

const isMealDraft = (table, given) => table === 'Meal' && given?.status === 'draft';

/**
 * Checks a backup's rows as they pass, in any order of tables, and keeps only their ids. A fault in what was saved
 * throws a RefusedBackup. An unfinished entry is repaired or left out instead.
 */
export const startDiaryCheck = () => {
  const drafts = { repaired: 0, leftOut: 0 };
  const savedIds = new Set();
  const draftIds = new Set();
  const repairedIds = new Set();
  const brokenIds = new Set();
  // Whether an item's meal is a draft may only show later in the file.
  const items = [];
  const itemFaults = new Map();

  const noteItem = ({ id, mealId, parentItemId, kind }, index) => {
    const before = items.at(-1)?.mealId;
    // One copy of a meal's id serves all its items.
    items.push({ id, mealId: before === mealId ? before : mealId, parentItemId, kind, index });
  };

  const checkFormDraft = (given, check) => {
    const mended = mendFormDraft(given);
    const row = mended && check(mended).row;
    if (!row) drafts.leftOut += 1;
    else if (mended !== given) drafts.repaired += 1;
    return row;
  };

  const checkMealDraft = (given, check) => {
    const mended = mendMealDraft(given);
    const { row } = check(mended);
    draftIds.add(given.id);
    if (!row) brokenIds.add(given.id);
    else if (mended !== given) repairedIds.add(given.id);
    return row;
  };

  const checkSaved = (table, given, index, check) => {
    const { row, problem } = check(given);
    if (problem && table === 'MealItem' && typeof given?.mealId === 'string' && !savedIds.has(given.mealId)) {
      if (!itemFaults.has(given.mealId)) itemFaults.set(given.mealId, { index, problem });
      return null;
    }
    if (problem) throw damagedRow(table, index, problem);
    if (table === 'Meal') savedIds.add(row.id);
    if (table === 'MealItem') noteItem(row, index);
    const inRecipe = table === 'Recipe' && findTreeProblem(row.items);
    if (inRecipe) throw damagedRow(table, index, `has an item that ${inRecipe.problem}`);
    return row;
  };

  /** A function from each batch of the table's rows to those that are to be stored. */
  const forTable = (table) => {
    const check = rowCheck(table);
    let index = -1;
    const checkOne = (given) => {
      index += 1;
      if (table === 'FormDraft') return checkFormDraft(given, check);
      return isMealDraft(table, given) ? checkMealDraft(given, check) : checkSaved(table, given, index, check);
    };
    return (rows) => rows.map(checkOne).filter(Boolean);
  };

  const checkItems = () => {
    for (const [mealId, { index, problem }] of itemFaults) {
      if (!draftIds.has(mealId)) throw damagedRow('MealItem', index, problem);
      brokenIds.add(mealId);
    }
    const parentsInDrafts = new Map(
      items
        .filter((item) => item.parentItemId != null && draftIds.has(item.mealId))
        .map((item) => [item.parentItemId, item]),
    );
    const ofSaved = [];
    const ofDrafts = new Map([...draftIds].map((id) => [id, []]));
    for (const item of items) {
      const list = savedIds.has(item.mealId) ? ofSaved : ofDrafts.get(item.mealId);
      if (!list) throw damagedRow('MealItem', item.index, 'belongs to a meal that is not in the file');
      list.push(item);
      // Leaving out this part with its draft would change a saved meal.
      const strayPart = list === ofSaved && parentsInDrafts.get(item.id);
      if (strayPart) throw damagedRow('MealItem', strayPart.index, findTreeProblem([strayPart]).problem);
    }
    const found = findTreeProblem(ofSaved);
    if (found) throw damagedRow('MealItem', ofSaved[found.index].index, found.problem);
    for (const [id, list] of ofDrafts) if (findTreeProblem(list)) brokenIds.add(id);
  };

  /** After the last row: the counts of `drafts`, and the draft meals whose rows, stored so far, must go again. */
  const finish = () => {
    if ([...draftIds].some((id) => savedIds.has(id))) throw damaged('A draft has the same id as a saved meal.');
    checkItems();
    const repaired = drafts.repaired + [...repairedIds].filter((id) => !brokenIds.has(id)).length;
    return {
      drafts: { repaired, leftOut: drafts.leftOut + brokenIds.size },
      brokenMealIds: [...brokenIds].filter((id) => typeof id === 'string'),
    };
  };

  return { forTable, finish };
};
