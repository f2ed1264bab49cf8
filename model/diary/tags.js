// A tag is `{ id, name, uses, formerIds }`. A starter's name is null until it is renamed: the interface names it.

const STARTER_TAGS = ['work', 'friends', 'family', 'outdoors', 'headache', 'travel'];

export const TAG_NAME_LENGTH = 30;

/** The tags on offer, most used first, from the Tag rows and a Map of uses. `formerIds` are those merged into each. */
export const tagsOf = (rows, uses) => {
  const byId = new Map([...STARTER_TAGS.map((id) => ({ id, name: null })), ...rows].map((row) => [row.id, row]));
  const formerIdsOf = (id) => rows.filter((row) => row.mergedIntoId === id).map((row) => row.id);
  return [...byId.values()]
    .filter(({ id, name, removed }) => !removed && (name != null || STARTER_TAGS.includes(id)))
    .map(({ id, name }) => ({ id, name, uses: uses.get(id) ?? 0, formerIds: formerIdsOf(id) }))
    .sort((one, other) => other.uses - one.uses);
};

/** The tags that these ids stand for now, each once. */
export const tagsWithIds = (tags, ids) => [
  ...new Set(ids.flatMap((id) => tags.filter((tag) => tag.id === id || tag.formerIds.includes(id)))),
];

export const tidyTagName = (typed) => typed.normalize('NFC').trim().replace(/\s+/g, ' ');

/** Accents count, since "pena" and "peña" are two words. A slip can be merged away. */
export const tagCalled = (tags, name) => tags.find((tag) => tag.name.toLowerCase() === name.toLowerCase()) ?? null;

// A form's fields are flat, so it holds its tags as one text.

export const tagsField = (ids) => ids.join('\n');

export const tagIdsIn = (field) => (field ? field.split('\n') : []);
