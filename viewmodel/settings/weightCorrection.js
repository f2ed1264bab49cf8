import { z } from 'zod';
import { bodyWeightField } from '../../model/diary/bodyWeight.js';
import { correctBodyWeight, loadWeightsUsed } from '../../model/storage/bodyWeight.js';
import { perform } from '../common/diary.js';
import { diaryQuery } from '../common/queries.js';
import { useStored } from '../common/useStored.js';

export const useWeightsUsed = () => useStored(diaryQuery(['weights used'], loadWeightsUsed, { savedOnly: true }));

export const rightWeightForm = (unit) =>
  z.object({ weightKg: bodyWeightField(unit).refine((weightKg) => weightKg != null, 'Enter the right weight.') });

export const correctWeight = (wrongKg, rightKg, done) =>
  perform((session) => correctBodyWeight(session, wrongKg, rightKg), { done, failed: 'Nothing was corrected.' });
