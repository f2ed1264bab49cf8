/** An item and the parts within it may be this many levels deep. */
export const MAX_ITEM_DEPTH = 50;

const placeProblem = (row, byId) => {
  let depth = 1;
  for (let part = row; part.parentItemId != null; depth++) {
    part = byId.get(part.parentItemId);
    if (!part || part.mealId !== row.mealId) return 'is a part of an item that is not in the same meal';
    if (part === row) return 'is a part of itself';
    if (depth === MAX_ITEM_DEPTH) return `is nested more than ${MAX_ITEM_DEPTH} levels deep`;
  }
  return null;
};

const kindProblem = (row, hasParts) => {
  if (hasParts === (row.kind !== 'food')) return null;
  return hasParts ? 'has parts but is not split or combined' : `is ${row.kind} but has no parts`;
};

/**
 * Why the flat item rows of whole meals, or of one recipe, do not form trees: `{ index, problem }`, or null.
 * The problem is a technical cause, like a refused backup's `detail`, and is not translated.
 */
export const findTreeProblem = (rows) => {
  const byId = new Map(rows.map((row) => [row.id, row]));
  const parentIds = new Set(rows.map((row) => row.parentItemId));
  const checks = [
    (row) => (byId.get(row.id) === row ? null : 'has the same id as another item'),
    (row) => placeProblem(row, byId),
    (row) => kindProblem(row, parentIds.has(row.id)),
  ];
  for (const check of checks) {
    const index = rows.findIndex(check);
    if (index >= 0) return { index, problem: check(rows[index]) };
  }
  return null;
};
