import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { newId } from '../../model/device/ids.js';
import { TAG_NAME_LENGTH, tagCalled, tagsOf } from '../../model/diary/tags.js';
import { loadTags, nameTag, removeTag } from '../../model/storage/tags.js';
import { perform, readDiary } from '../common/diary.js';
import { standingQuery } from '../common/queries.js';
import { withTagNames } from './tagWords.js';

const TAGS = standingQuery('tags', () => readDiary(loadTags), {
  tables: ['Tag', 'MoodEntry'],
  untilRead: tagsOf([], new Map()),
});

/** Every tag, named in the interface's language, most used first. */
export const useTags = () => {
  const tags = TAGS.useResult();
  return useMemo(() => withTagNames(tags), [tags]);
};

/** What is wrong with a tidy name, or null. It must differ from those of the `others`. */
export const tagNameProblem = (name, others = []) => {
  const max = TAG_NAME_LENGTH;
  if (name === '') return t`Enter a name.`;
  if ([...name].length > max) return t`Use at most ${max} characters.`;
  return tagCalled(others, name) && t`Another tag has this name. To join the two, merge them below.`;
};

/** Resolves to the id of the tag with this name, which is made if there is none, or to null when that failed. */
export const ensureTag = async (tags, name) => {
  const known = tagCalled(tags, name);
  if (known) return known.id;
  const id = newId();
  return (await perform((session) => nameTag(session, id, name))) ? id : null;
};

export const renameTag = (tag, name) => perform((session) => nameTag(session, tag.id, name), { done: t`Tag renamed` });

export const mergeTag = ({ id, name }, { id: otherId, name: otherName }) =>
  perform((session) => removeTag(session, id, otherId), { done: t`${name} merged into ${otherName}` });

export const deleteTag = (tag) =>
  perform((session) => removeTag(session, tag.id), { done: t`Tag deleted`, failed: t`This was not deleted.` });
