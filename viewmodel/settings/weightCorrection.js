import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { problem } from '../../model/basics/problems.js';
import { bodyWeightField } from '../../model/diary/bodyWeight.js';
import { correctBodyWeight, loadWeightsUsed } from '../../model/storage/bodyWeight.js';
import { perform } from '../common/diary.js';
import { diaryQuery } from '../common/queries.js';
import { useStored } from '../common/useStored.js';

export const useWeightsUsed = () => useStored(diaryQuery(['weightsUsed'], loadWeightsUsed, { savedOnly: true }));

export const rightWeightForm = (unit) =>
  z.object({ weightKg: bodyWeightField(unit).refine((weightKg) => weightKg != null, problem('noRightWeight')) });

export const correctWeight = (wrongKg, rightKg, done) =>
  perform((session) => correctBodyWeight(session, wrongKg, rightKg), { done, failed: t`Nothing was corrected.` });
