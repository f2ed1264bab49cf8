import { t } from '@lingui/core/macro';
import { tagsWithIds } from '../../model/diary/tags.js';

const starterNames = () => ({
  work: t({ message: 'Work', context: 'tag' }),
  friends: t({ message: 'Friends', context: 'tag' }),
  family: t({ message: 'Family', context: 'tag' }),
  outdoors: t({ message: 'Outdoors', context: 'tag' }),
  headache: t({ message: 'Headache', context: 'tag' }),
  travel: t({ message: 'Travel', context: 'tag' }),
});

export const withTagNames = (tags) => {
  const starters = starterNames();
  return tags.map((tag) => ({ ...tag, name: tag.name ?? starters[tag.id] }));
};

export const tagsText = (tags, ids) =>
  tagsWithIds(tags, ids)
    .map((tag) => tag.name)
    .join(', ');
