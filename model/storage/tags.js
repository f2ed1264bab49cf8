import { tagsOf, tagsWithIds } from '../diary/tags.js';

const TAGGED = "tagIds <> '[]'";

// Reads the index of tagged entries alone, and opens each combination of tags once.
const USES = `SELECT value AS id, sum(entries) AS uses
  FROM (SELECT tagIds, count(*) AS entries FROM MoodEntry WHERE ${TAGGED} GROUP BY tagIds), json_each(tagIds)
  GROUP BY value`;

export const loadTags = async (session) => {
  const uses = new Map((await session.query(USES)).map((row) => [row.id, row.uses]));
  return tagsOf(await session.select('Tag', 'ORDER BY rowid'), uses);
};

/** Makes the tag, or renames it. */
export const nameTag = (session, id, name) => session.put('Tag', [{ id, name }]);

/** Takes the tag off every entry, and puts `mergedIntoId` in its place if one is given. The entries stay. */
export const removeTag = async (session, id, mergedIntoId = null) => {
  const clause = `WHERE ${TAGGED} AND EXISTS (SELECT 1 FROM json_each(tagIds) WHERE value = ?)`;
  const replaced = (ids) => [...new Set(ids.map((one) => (one === id ? mergedIntoId : one)))].filter(Boolean);
  const entries = await session.select('MoodEntry', clause, [id]);
  await session.put(
    'MoodEntry',
    entries.map((entry) => ({ ...entry, tagIds: replaced(entry.tagIds) })),
  );
  const former = await session.select('Tag', 'WHERE mergedIntoId = ?', [id]);
  await session.put(
    'Tag',
    [{ id }, ...former].map((tag) => ({ id: tag.id, removed: true, mergedIntoId })),
  );
};

/** A tag may have been merged or deleted since the entry's draft was begun. */
export const saveMoodEntry = async (session, entry) => {
  const tags = entry.tagIds.length > 0 ? tagsWithIds(await loadTags(session), entry.tagIds) : [];
  await session.put('MoodEntry', [{ ...entry, tagIds: tags.map((tag) => tag.id) }]);
};
