import { t } from '@lingui/core/macro';
import { loadRemembered } from '../../model/storage/remembered.js';
import { perform } from '../common/diary.js';
import { diaryQuery } from '../common/queries.js';
import { useStored } from '../common/useStored.js';

/** `{ links, amounts }`: all that saved meals have taught. */
export const useRemembered = () => useStored(diaryQuery(['remembered'], loadRemembered));

export const forgetLink = ({ words }) =>
  perform((session) => session.remove('FoodLink', [words]), { done: t`Link for “${words}” removed` });

export const forgetAmount = ({ id, foodName }) =>
  perform((session) => session.remove('RememberedAmount', [id]), { done: t`Amount for ${foodName} removed` });
