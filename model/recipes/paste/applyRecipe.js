// The recipe editor's text and its draft. While the text is being edited, an item's `phraseKey` is its line in it.
import { fieldText } from '../../basics/numbers.js';
import { releaseItems } from '../../meals/parsedText.js';
import { itemOfPhrase } from '../../meals/text/mergePhrases.js';
import { allItems, mapItems, replaceItems } from '../../meals/tree.js';
import { linkKey } from '../../parsing/linking.js';
import { readRecipe } from './readRecipe.js';
import { listText } from './writeLines.js';

/** Ties the items to the `lines` that `writeLines` gave for them, whose text the person is about to change. */
export const withItemsInText = (draft, lines) => {
  const lineById = new Map(lines.map(({ item, line }) => [item.id, line]));
  return {
    ...draft,
    parsedText: listText(lines),
    phraseKeys: lines.map(({ line }) => line),
    items: mapItems(draft.items, ({ id }) => ({ phraseKey: lineById.get(id) ?? null })),
  };
};

/** Reads the draft's text, knowing its ingredients so far and the foods that were chosen for them. */
export const readDraftText = ({ sourceText, recipeFields, phraseKeys, items }, context) => {
  const chosen = allItems(items).flatMap(({ linkChosen, label, foodId }) =>
    linkChosen ? [[linkKey(label), foodId]] : [],
  );
  return readRecipe(sourceText, {
    ...context,
    links: chosen.length > 0 ? new Map([...(context.links ?? []), ...chosen]) : context.links,
    isNamed: recipeFields.name.trim() !== '' || items.length > 0,
    knownLines: phraseKeys,
  });
};

/** An unchanged line keeps its item with every correction, and stays out if its row was removed meanwhile. */
const mergedItems = (draft, ingredients, context) => {
  const unmatched = new Set(allItems(draft.items).filter(({ phraseKey }) => phraseKey != null));
  const removedLines = draft.phraseKeys.filter((line) => ![...unmatched].some(({ phraseKey }) => phraseKey === line));
  const placed = new Set();
  const inTextOrder = ingredients.flatMap(({ line, heading, phrase }) => {
    const kept = [...unmatched].find(({ phraseKey }) => phraseKey === line);
    if (!kept) return removedLines.includes(line) ? [] : { ...itemOfPhrase(phrase, context), line, heading };
    unmatched.delete(kept);
    const row = draft.items.find((item) => allItems([item]).includes(kept));
    if (placed.has(row)) return [];
    placed.add(row);
    return { ...row, heading, ...(row === kept && { line }) };
  });
  const rows = [...inTextOrder, ...draft.items.filter((item) => !placed.has(item))];
  return replaceItems(
    rows,
    (item) => unmatched.has(item),
    () => [],
  );
};

const withParagraph = (text = '', added) => (!added || text.includes(added) ? text : `${text}\n\n${added}`.trim());

/** What the person typed in a field is never lost: a name stays, and a method grows. */
const mergedFields = (fields, { name, servings, cookedGrams, method, notes }) => ({
  name: fields.name.trim() ? fields.name : (name ?? ''),
  servings: servings ? fieldText(servings) : fields.servings,
  cookedGrams: cookedGrams ? fieldText(cookedGrams) : fields.cookedGrams,
  method: withParagraph(fields.method, method),
  notes: withParagraph(fields.notes, notes),
});

/** Moves what `readRecipe` found in the draft's text into its fields and items. The text is then spent. */
export const applyRecipe = (draft, recipe, context) =>
  releaseItems({
    ...draft,
    recipeFields: mergedFields(draft.recipeFields, recipe),
    items: mergedItems(draft, recipe.ingredients, context),
  });
